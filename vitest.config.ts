import { defineConfig } from 'vitest/config';

// Vitest runs *.test.ts. The app's *.test.tsx files need React Native and run under Jest.
export default defineConfig({
  test: {
    // Server tests mostly wait for PostgreSQL. More workers would exceed its default of 100 connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,firmware,scripts}/**/*.test.ts', 'apps/{mobile,table-screen}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['{apps/server,e2e}/**/*.test.ts'],
          // Each file has its own server and database, and loading the modules again would double the run time.
          isolate: false,
          globalSetup: 'apps/server/test/templateDatabase.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
