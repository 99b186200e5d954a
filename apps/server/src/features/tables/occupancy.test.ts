import { createPointEvents } from '@table-tennis/scoring/test';
import { expect, test } from 'vitest';
import { createTestClub } from '../../../test/clubs';
import { MATCH_TO_A, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { MINUTE_MS } from '../../time';
import { releaseInactiveTablesJob } from './jobs';

const { createPlayer, context, clock } = await setUpTestServer();

async function startMatchAt(tableCode: string, options: Parameters<typeof startMatch>[2] = {}) {
  const [player, opponent] = [await createPlayer(), await createPlayer()];
  const position = await startMatch(player, opponent, { tableCode, tableOccupancy: 'required', ...options });
  return { player, opponent, position, matchId: position.matchId };
}

async function createOccupiedTable(points = 'AB') {
  const club = await createTestClub(await createPlayer());
  return { ...club, ...(await startMatchAt(club.tableCode, { points })) };
}

async function runJobAfterMinutes(minuteCount: number) {
  clock.advanceBy(minuteCount * MINUTE_MS);
  await releaseInactiveTablesJob.run(context);
}

test('of several phones that claim a table at once, one gets it and the others TABLE_IN_USE', async () => {
  const { admin, tableCode } = await createTestClub(await createPlayer());
  const players = await Promise.all(Array.from({ length: 4 }, () => createPlayer()));

  const results = await Promise.allSettled(
    players.map((player) => startMatch(player, admin, { tableCode, tableOccupancy: 'required' })),
  );

  const errorCodes = results.flatMap((result) => (result.status === 'rejected' ? [result.reason.code] : []));
  expect(errorCodes).toEqual(['TABLE_IN_USE', 'TABLE_IN_USE', 'TABLE_IN_USE']);
  expect((await admin.api.matches.listOpen()).matches).toHaveLength(1);
});

test.each([
  { outcome: 'completed', points: MATCH_TO_A },
  { outcome: 'retired', points: 'AB', retiringSide: 'B' },
  { outcome: 'abandoned', points: 'AB' },
  { outcome: 'abandoned', points: '' },
] as const)('outcome $outcome after $points.length points frees the table', async ({ points, ...ending }) => {
  const { player, position, getCurrentMatchId } = await createOccupiedTable(points);

  await player.api.matches.finish({ ...position, ...ending });

  expect(await getCurrentMatchId()).toBeNull();
});

test('an admin frees a table without ending its match', async () => {
  const { admin, player, tableId, matchId, getCurrentMatchId } = await createOccupiedTable();

  await admin.api.tables.release({ tableId });

  expect(await getCurrentMatchId()).toBeNull();
  expect((await player.api.matches.get({ matchId })).status).toBe('live');
});

test('a table is freed after 15 minutes without an event', async () => {
  const { getCurrentMatchId } = await createOccupiedTable();
  await runJobAfterMinutes(0);

  await runJobAfterMinutes(15);

  expect(await getCurrentMatchId()).toBeNull();
});

test('an event restarts the 15 minutes, whatever its capturedAt', async () => {
  const { player, position, matchId, getCurrentMatchId } = await createOccupiedTable();
  await runJobAfterMinutes(0);
  await runJobAfterMinutes(13);

  await player.api.matches.appendEvents({ ...position, events: createPointEvents('A', { startMs: 0 }) });
  await runJobAfterMinutes(0);
  await runJobAfterMinutes(14);

  expect(await getCurrentMatchId()).toBe(matchId);
});

test('a table is free after the last point, before the confirmation', async () => {
  const { tableCode, getCurrentMatchId } = await createOccupiedTable(MATCH_TO_A);

  const { matchId } = await startMatchAt(tableCode);

  expect(await getCurrentMatchId()).toBe(matchId);
});

test('confirming the previous match leaves the next one on the table', async () => {
  const { player, position, tableCode, getCurrentMatchId } = await createOccupiedTable(MATCH_TO_A);
  const { matchId } = await startMatchAt(tableCode);

  await player.api.matches.finish({ ...position, outcome: 'completed' });

  expect(await getCurrentMatchId()).toBe(matchId);
});

test('a late upload stores the match and leaves an occupied table unchanged', async () => {
  const { tableCode, tableId, matchId, getCurrentMatchId } = await createOccupiedTable();

  const lateMatch = await startMatchAt(tableCode, { tableOccupancy: 'ifFree' });

  expect((await lateMatch.player.api.matches.get({ matchId: lateMatch.matchId })).table?.id).toBe(tableId);
  expect(await getCurrentMatchId()).toBe(matchId);
});

test('a match that uploads complete leaves a free table free', async () => {
  const { tableCode, getCurrentMatchId } = await createTestClub(await createPlayer());

  await startMatchAt(tableCode, { tableOccupancy: 'none' });

  expect(await getCurrentMatchId()).toBeNull();
});

test('an offline match with a code that no longer exists is stored without a table', async () => {
  const { player, matchId } = await startMatchAt('000000', { tableOccupancy: 'ifFree' });

  expect((await player.api.matches.get({ matchId })).table).toBeNull();
});

test('a regenerated code no longer starts a match', async () => {
  const { admin, tableId, tableCode } = await createTestClub(await createPlayer());

  await admin.api.tables.regenerateCode({ tableId });

  await expect(startMatchAt(tableCode)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a participant who looks up the table gets their own match', async () => {
  const { opponent, tableCode, matchId } = await createOccupiedTable();

  expect((await opponent.api.tables.lookUpCode({ code: tableCode })).ownMatchId).toBe(matchId);
});

test('anyone else who looks up the table learns only that it is in use', async () => {
  const { tableCode } = await createOccupiedTable();
  const visitor = await createPlayer();

  expect(await visitor.api.tables.lookUpCode({ code: tableCode })).toMatchObject({ isInUse: true, ownMatchId: null });
});

test('a match can be finished after its table was removed', async () => {
  const { admin, player, position, tableId } = await createOccupiedTable(MATCH_TO_A);
  await admin.api.tables.delete({ tableId });

  const match = await player.api.matches.finish({ ...position, outcome: 'completed' });

  expect(match).toMatchObject({ status: 'finished', table: null });
});
