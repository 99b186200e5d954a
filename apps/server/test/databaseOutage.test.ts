import { createPointEvents } from '@table-tennis/scoring/test';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { disconnectDatabaseClients, runAdminQuery } from '../dev/databases';
import { startMatch } from './matches';
import { setUpTestServer } from './setUpTestServer';
import { openTestSocket } from './testSocket';

const WAIT_OPTIONS = { timeout: 20_000 };

const mailAttempts: { resolve: () => void; reject: (error: Error) => void }[] = [];
const server = await setUpTestServer({
  environment: { LOG_LEVEL: 'silent' },
  adapters: { mailer: { sendMail: () => new Promise((resolve, reject) => mailAttempts.push({ resolve, reject })) } },
});

/** Runs `action` while the database refuses connections. */
async function runDuringOutage<Result>(action: () => Result) {
  const databaseIdentifier = pg.escapeIdentifier(server.databaseName);
  await runAdminQuery(`ALTER DATABASE ${databaseIdentifier} ALLOW_CONNECTIONS false`);
  await disconnectDatabaseClients(server.databaseName);
  await vi.waitUntil(() => server.context.pool.idleCount === 0, WAIT_OPTIONS);
  try {
    return await action();
  } finally {
    await runAdminQuery(`ALTER DATABASE ${databaseIdentifier} ALLOW_CONNECTIONS true`);
  }
}

test('after an outage the sockets are closed, so that their clients refetch', async () => {
  const socket = await openTestSocket(server, (await server.createPlayer()).token);

  await runDuringOutage(() => undefined);

  expect(await socket.closeCode).toBe(1006);
});

test('the health check answers 503 during an outage', async () => {
  const response = await runDuringOutage(() => fetch(`${server.url}/health`));

  expect(response.status).toBe(503);
});

test('an append that failed during an outage can be repeated after it', async () => {
  const player = await server.createPlayer();
  const input = { ...(await startMatch(player, await server.createPlayer())), events: createPointEvents('A') };
  await runDuringOutage(() => expect(player.api.matches.appendEvents(input)).rejects.toMatchObject({ status: 500 }));

  expect(await player.api.matches.appendEvents(input)).toEqual({ lastSeq: 1 });
});

test('a job whose failure could not be stored runs again after the outage', async () => {
  await server.anonymousApi.auth.sendEmailCode({ email: 'mara@example.com' });
  const firstAttempt = await vi.waitUntil(() => mailAttempts[0], WAIT_OPTIONS);

  await runDuringOutage(async () => {
    firstAttempt.reject(new Error('SMTP connection closed'));
    await fetch(`${server.url}/health`);
  });

  await vi.waitFor(() => expect(mailAttempts).toHaveLength(2), WAIT_OPTIONS);
  mailAttempts[1].resolve();
});
