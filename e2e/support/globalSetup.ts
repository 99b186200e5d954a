import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { FullConfig } from '@playwright/test';
import sirv from 'sirv';
import { startBackend } from '../../apps/server/test/backend/startBackend.cjs';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dev/browser/dist', import.meta.url));

/** Starts the real server, and serves the output of `npm run build:preview`. */
export default async function setUpServers(config: FullConfig) {
  const stopBackend = await startBackend({ hasDemoData: config.metadata.hasDemoData === true });
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true })).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await stopBackend();
  };
}
