import { fileURLToPath } from 'node:url';

// This file in src/ and the bundles in dist/ are both one level below apps/server.
const serverDirectory = new URL('..', import.meta.url);

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', serverDirectory));
export const TABLE_SCREEN_DIRECTORY = fileURLToPath(new URL('../table-screen/dist', serverDirectory));
