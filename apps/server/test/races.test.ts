import { createTakeoverEvent } from '@table-tennis/scoring/test';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestClub } from './clubs';
import { raceBehindLock } from './locks';
import { buildMatchInput, MATCH_TO_A, startMatch } from './matches';
import { setUpTestServer } from './setUpTestServer';

const { db, createPlayer, createApi } = await setUpTestServer();

test('a club can be deleted while its members finish a rated match at its table', async () => {
  const { admin, clubId, tableId, tableCode, addMember } = await createTestClub(await createPlayer());
  const position = await startMatch(admin, await addMember(await createPlayer()), { points: MATCH_TO_A, tableCode });

  const outcomes = await raceBehindLock(db, sql`SELECT FROM club_tables WHERE id = ${tableId} FOR UPDATE`, [
    () => admin.api.matches.finish({ ...position, outcome: 'completed' }),
    () => admin.api.clubs.delete({ clubId }),
  ]);

  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

test('a screen does not occupy its table with a match that is being abandoned', async () => {
  const { admin, tableId, tableCode, pairScreen, getCurrentMatchId } = await createTestClub(await createPlayer());
  await admin.api.tables.update({ tableId, isTouchScoringEnabled: true });
  const screenApi = createApi((await pairScreen()).screenToken);
  const { matchId } = await startMatch(admin, await createPlayer(), { tableCode });
  await screenApi.matches.appendEvents({ matchId, expectedSeq: 0, events: [createTakeoverEvent(0)] });
  await admin.api.tables.release({ tableId });

  const tableLock = sql`SELECT FROM club_tables WHERE id = ${tableId} FOR NO KEY UPDATE`;
  const [, finishOutcome] = await raceBehindLock(db, tableLock, [
    () => screenApi.screens.resumeMatch({ matchId }),
    () => admin.api.matches.finish({ matchId, expectedSeq: 1, outcome: 'abandoned' }),
  ]);

  expect(finishOutcome).toMatchObject({ value: { status: 'abandoned' } });
  expect(await getCurrentMatchId()).toBeNull();
});

test('an opponent whose account is being deleted is stored as an anonymous guest', async () => {
  const [creator, opponent] = [await createPlayer(), await createPlayer()];

  const outcomes = await raceBehindLock(db, sql`DELETE FROM users WHERE id = ${opponent.id}`, [
    () => creator.api.matches.create(buildMatchInput(creator, opponent)),
  ]);

  expect(outcomes).toMatchObject([{ value: { sideB: [{ kind: 'anonymous' }] } }]);
});

test('a conversation with a player whose account is being deleted answers NOT_FOUND', async () => {
  const [caller, member] = [await createPlayer(), await createPlayer()];

  const outcomes = await raceBehindLock(db, sql`DELETE FROM users WHERE id = ${member.id}`, [
    () => caller.api.chat.openConversation({ userIds: [member.id] }),
  ]);

  expect(outcomes).toMatchObject([{ reason: { code: 'NOT_FOUND' } }]);
});
