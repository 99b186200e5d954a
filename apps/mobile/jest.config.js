const { availableParallelism } = require('node:os');

// Without this, jest-expo replaces fetch by a stub that never sends anything.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// These packages are published as ES modules or with Flow or JSX syntax.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@orpc',
  'rou3',
  '@formatjs',
  'lucide-react-native',
  'supercluster',
  'kdbush',
  'd3-',
  'internmap',
  'geolib',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    setupFiles: ['<rootDir>/test/libraryMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpTestingLibrary.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/globalSetup.js',
  globalTeardown: '<rootDir>/test/globalTeardown.js',
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['**/*.test.tsx']),
    createProject('android', ['**/*.@(acceptance|platform).test.tsx']),
  ],
};
