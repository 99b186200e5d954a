import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'vitest.config.ts'];
const APP_NAMES = ['mobile', 'server', 'table-screen'];

const IMPORT_ZONES = [
  { target: './packages', from: './apps', message: 'A package imports no app.' },
  {
    target: './packages/scoring',
    from: './packages',
    except: ['./scoring'],
    message: 'scoring imports no other package.',
  },
  {
    target: './packages/contract',
    from: './packages/client',
    message: 'The order is apps → client → contract → scoring.',
  },
  ...APP_NAMES.map((name) => ({
    target: `./apps/${name}`,
    from: './apps',
    except: [`./${name}`],
    message: 'An app imports no other app.',
  })),
  {
    target: './{apps,packages}/*/src/**',
    from: './{apps,packages}/*/{dev,test}/**',
    message: 'src/ imports neither dev/ nor test/.',
  },
  {
    target: './apps/mobile/src/ui',
    from: ['./apps/mobile/src/features', './apps/mobile/src/runtime'],
    message: 'ui/ imports no feature.',
  },
  {
    target: ['./apps/mobile/src/{app,features,i18n,runtime,ui}/**', './apps/mobile/dev/{browser,fakes}/**'],
    from: './apps/mobile/src/adapters/native/**',
    message: 'Only the native entry points import adapters/native/.',
  },
];

const MISSING_IN_HERMES = 'Hermes does not implement this.';

const VISIBLE_TEXT = 'JSXText, JSXAttribute[name.name=/^alt$|label|message|placeholder$|title/i] > Literal';
const TRANSLATED_TEXT = 'JSXElement[openingElement.name.name="Trans"] *';
const PRODUCT_NAME = '[value=/^\\s*(Pro|Table Tennis)\\s*$/]';
const UNTRANSLATED_TEXT = {
  selector: `:matches(${VISIBLE_TEXT})[value=/[a-z]/]:not(${TRANSLATED_TEXT}, ${PRODUCT_NAME})`,
  message: 'Take this text from the translations.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.build/',
    '**/*.generated.ts',
    '**/expo-env.d.ts',
    'apps/mobile/{android,ios}/',
    'apps/mobile/src/i18n/compiled/',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['apps/{mobile,table-screen}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
        ...['toSorted', 'formatRange', 'groupBy'].map((property) => ({ property, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        UNTRANSLATED_TEXT,
        { selector: 'Property[key.name="signDisplay"]', message: MISSING_IN_HERMES },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/<name>.',
        },
        { name: 'date-fns', message: 'Import each function from date-fns/<name>.' },
      ],
    },
  },
  {
    files: ['apps/table-screen/src/**/*.tsx', 'apps/server/src/features/{links,tables}/*.tsx'],
    rules: { 'no-restricted-syntax': ['error', UNTRANSLATED_TEXT] },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
