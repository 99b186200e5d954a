// Runs the real server for the Jest and Playwright suites, which cannot load it in their own processes.
// A second port offers the test server's helpers; backendClient.ts is its client.
import { fastify } from 'fastify';
import getPort from 'get-port';
import { createEmptyDatabase, dropDatabase } from '../../dev/databases';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { findOrCreateUserByEmail } from '../../src/features/auth/emailSignIn';
import { createSession } from '../../src/features/auth/sessions';
import { exitWithError, stopOnSignal } from '../../src/process';
import { startTestServer, type PlayerOptions } from '../testServer';

async function main() {
  const databaseName = `table_tennis_test_backend_${process.pid}`;
  await dropDatabase(databaseName);
  const databaseUrl = await createEmptyDatabase(databaseName);
  const port = await getPort({ host: '127.0.0.1' });
  const server = await startTestServer(databaseUrl, {
    environment: { PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` },
  });
  if (process.argv.includes('--demo-data')) await loadDemoData(server.context);

  const control = fastify({ forceCloseConnections: true });
  control.post<{ Body: PlayerOptions }>('/players', async ({ body }) => ({
    ...(await server.createPlayer(body)),
    api: undefined,
  }));
  control.post<{ Body: { email: string } }>('/sessions', async ({ body: { email } }) => {
    const { userId, ...session } = await createSession(
      server.context,
      await findOrCreateUserByEmail(server.context, email, 'en'),
    );
    return { id: userId, email, ...session };
  });
  control.post<{ Body: { email: string } }>('/latest-mail', ({ body }) => server.getLatestMail(body.email));
  control.post<{ Body: { text: string; values: unknown[] } }>(
    '/sql',
    async ({ body }) => (await server.context.pool.query(body)).rows,
  );
  const controlUrl = await control.listen({ host: '127.0.0.1', port: 0 });

  stopOnSignal(async () => {
    await control.close();
    await server.stop();
    await dropDatabase(databaseName);
  });
  process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  process.send?.({ url: server.url, controlUrl });
}

main().catch(exitWithError);
