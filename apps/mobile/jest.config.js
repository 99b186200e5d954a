const { availableParallelism } = require('node:os');

// Without this, jest-expo replaces fetch by a stub that never sends anything.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// The workers inherit this. Rendering allocates many short-lived objects, and a larger semi-space collects less often.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

// These packages need Babel's Flow, codegen or worklet plugins.
const BABEL_PACKAGES = ['react-native/', '@react-native', 'react-native-wagmi-charts'];

// These are published as ES modules, TypeScript or JSX, which SWC compiles in a fraction of Babel's time.
const SWC_PACKAGES = [
  'react-native-(?!wagmi-charts)',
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

function createSwcOptions(platform) {
  return {
    sourceMaps: true,
    jsc: {
      target: 'es2022',
      parser: { syntax: 'typescript', tsx: true },
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
        optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } } },
      },
    },
  };
}

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transform: {
      [`/node_modules/(${SWC_PACKAGES.join('|')}).*\\.m?[jt]sx?$`]: ['@swc/jest', createSwcOptions(platform)],
      // The preset's caller lacks `engine`, and so compiles to ES5, unlike the phone's bundle.
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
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
