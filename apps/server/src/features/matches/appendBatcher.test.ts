import { createPointEvents } from '@table-tennis/scoring/test';
import { expect, test } from 'vitest';
import { startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const { storeAppend } = server.context.appendBatcher;
const [mara, jonas] = await Promise.all([server.createPlayer({ tier: 'plus' }), server.createPlayer()]);

async function buildRequest(points: string) {
  return {
    ...(await startMatch(mara, jonas)),
    events: createPointEvents(points),
    callerId: mara.id,
    receivedAt: new Date(),
  };
}

test('concurrent appends each get the result of their own match', async () => {
  const requests = await Promise.all(['A', 'AB', 'ABA', 'ABAB', 'ABABA', 'ABABAB'].map(buildRequest));

  const rows = await Promise.all(requests.map(storeAppend));

  expect(rows.map((row) => row.new_seq)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('an append that fails does not fail the others of its batch', async () => {
  const [first, second, third] = await Promise.all(['A', 'A', 'A'].map(buildRequest));

  const results = await Promise.allSettled([first, { ...second, callerId: 'not-a-uuid' }, third].map(storeAppend));

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('an append that waits for a lock does not block a later one', async () => {
  const [blockedRequest, laterRequest] = await Promise.all(['A', 'A'].map(buildRequest));
  const transaction = await server.db.startTransaction().execute();
  await transaction.selectFrom('matches').selectAll().where('id', '=', blockedRequest.matchId).forUpdate().execute();
  const blockedAppend = storeAppend(blockedRequest);

  const row = await storeAppend(laterRequest);

  await transaction.commit().execute();
  await blockedAppend;
  expect(row.result).toBe('appended');
});
