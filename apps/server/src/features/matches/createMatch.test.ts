import { randomUUID } from 'node:crypto';
import { LIMITS } from '@table-tennis/contract';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildMatchInput, startMatch } from '../../../test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import type { TestPlayer } from '../../../test/testServer';
import { DAY_MS } from '../../time';

const server = await setUpTestServer();
let mara: TestPlayer;
let jonas: TestPlayer;

beforeEach(async () => {
  [mara, jonas] = await Promise.all([server.createPlayer(), server.createPlayer()]);
});

test('a repeated creation leaves the stored match unchanged', async () => {
  const input = buildMatchInput(mara, jonas);
  const createdMatch = await mara.api.matches.create(input);

  expect(await mara.api.matches.create({ ...input, bestOf: 7 })).toEqual(createdMatch);
});

test("another user's match id answers 404", async () => {
  const { id: matchId } = await mara.api.matches.create(buildMatchInput(mara, jonas));
  const otherUser = await server.createPlayer();

  await expect(otherUser.api.matches.create(buildMatchInput(otherUser, jonas, { matchId }))).rejects.toMatchObject({
    status: 404,
  });
});

test('a guest makes the match unrated', async () => {
  const match = await mara.api.matches.create(buildMatchInput(mara, jonas, { sideB: [{ guestName: ' Bob ' }] }));

  expect(match).toMatchObject({ rated: false, unratedReason: 'guest', sideB: [{ kind: 'guest', name: 'Bob' }] });
});

test('a player who has blocked the creator is stored as an anonymous guest', async () => {
  await jonas.api.blocks.create({ userId: mara.id });

  const match = await mara.api.matches.create(buildMatchInput(mara, jonas));

  expect(match).toMatchObject({ rated: false, sideB: [{ kind: 'anonymous', userId: null, name: null }] });
});

test('a player whose account no longer exists is stored as an anonymous guest', async () => {
  expect(await mara.api.matches.create(buildMatchInput(mara, { id: randomUUID() }))).toMatchObject({
    sideB: [{ kind: 'anonymous' }],
  });
});

test('the creator may umpire instead of playing', async () => {
  const coach = await server.createPlayer({ displayName: 'Ana Ruiz' });

  expect(await coach.api.matches.create(buildMatchInput(mara, jonas))).toMatchObject({
    rated: true,
    umpireName: 'Ana Ruiz',
  });
});

test('a user cannot appear twice', async () => {
  await expect(mara.api.matches.create(buildMatchInput(mara, mara))).rejects.toMatchObject({ status: 400 });
});

test('doubles needs two players a side', async () => {
  await expect(mara.api.matches.create(buildMatchInput(mara, jonas, { type: 'doubles' }))).rejects.toMatchObject({
    status: 400,
  });
});

test('a creation time in the future becomes the arrival time', async () => {
  const match = await mara.api.matches.create(buildMatchInput(mara, jonas, { createdAt: '2099-01-01T00:00:00Z' }));

  expect(match.createdAt).toBe(server.clock.getNow().toISOString());
});

function insertMatchesUpToDailyLimit() {
  return sql`
    INSERT INTO matches (
      id, creator_id, scorer_id, type, best_of, first_serving_side, rated, scoring_device_id, created_at, received_at
    )
    SELECT gen_random_uuid(), ${mara.id}, ${mara.id}, 'singles', 3, 'A', false, 'phone-1',
      ${TEST_START_TIME}, ${TEST_START_TIME}
    FROM generate_series(1, ${LIMITS.newMatchesPerDay})`.execute(server.db);
}

describe('the daily limit of new matches', () => {
  test('refuses one more', async () => {
    await insertMatchesUpToDailyLimit();

    await expect(startMatch(mara, jonas)).rejects.toMatchObject({
      code: 'TOO_MANY_REQUESTS',
      data: { retryAfterSeconds: 86_400 },
    });
  });

  test('accepts another match a day later', async () => {
    await insertMatchesUpToDailyLimit();

    server.clock.advanceBy(DAY_MS);

    expect(await mara.api.matches.create(buildMatchInput(mara, jonas))).toMatchObject({ status: 'pending' });
  });

  test('accepts a repeat of a stored match', async () => {
    const { matchId } = await startMatch(mara, jonas);
    await insertMatchesUpToDailyLimit();

    expect(await startMatch(mara, jonas, { matchId })).toMatchObject({ matchId });
  });
});
