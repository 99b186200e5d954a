const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'de', 'fr', 'it', 'es'],
  catalogs: [
    { path: '<rootDir>/src/ui/locales/{locale}', include: ['<rootDir>/src/ui'] },
    {
      path: '<rootDir>/src/features/{name}/locales/{locale}',
      include: ['<rootDir>/src/features/{name}/'],
      exclude: ['**/*.test.*', '**/*.json'],
    },
  ],
  catalogsMergePath: '<rootDir>/src/i18n/compiled/{locale}',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
};
