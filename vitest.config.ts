import { defineConfig } from 'vitest/config';

// Vitest runs *.test.ts. The app's *.test.tsx files need React Native and run under Jest.
export default defineConfig({
  test: {
    // Server tests mostly wait for PostgreSQL. More workers would exceed its default of 100 connections.
    maxWorkers: 3,
    // The modules hold no state, and loading them again for each file would double the run time.
    isolate: false,
    unstubEnvs: true,
    unstubGlobals: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,firmware,scripts}/**/*.test.ts', 'apps/{mobile,table-screen}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps/server,e2e}/**/*.test.ts'],
          globalSetup: 'apps/server/test/templateDatabase.ts',
        },
      },
    ],
  },
});
