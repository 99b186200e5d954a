import { LIMITS } from '@table-tennis/contract';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildMatchInput, startMatch } from '../../../test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import type { TestPlayer } from '../../../test/testServer';
import { DAY_MS, HOUR_MS } from '../../time';
import { suspendUser } from '../moderation/suspension';

const server = await setUpTestServer();
let creator: TestPlayer;
let opponent: TestPlayer;

beforeEach(async () => {
  [creator, opponent] = await Promise.all([server.createPlayer(), server.createPlayer()]);
});

async function listOpenMatchIds(player: TestPlayer) {
  return (await player.api.matches.listOpen()).matches.map((match) => match.id);
}

function recordRetirementOfOpponent(position) {
  return creator.api.matches.finish({ ...position, outcome: 'retired', retiringSide: 'B' });
}

function fillDailyLimit() {
  return sql`
    INSERT INTO matches (
      id, creator_id, scorer_id, type, best_of, first_serving_side, rated, scoring_device_id, created_at, received_at
    )
    SELECT gen_random_uuid(), ${creator.id}, ${creator.id}, 'singles', 3, 'A', false, 'phone-1', now(), ${TEST_START_TIME}
    FROM generate_series(1, ${LIMITS.newMatchesPerDay})`.execute(server.db);
}

describe('the daily limit of new matches', () => {
  test('refuses one more', async () => {
    await fillDailyLimit();

    await expect(startMatch(creator, opponent)).rejects.toMatchObject({
      code: 'TOO_MANY_REQUESTS',
      data: { retryAfterSeconds: 86_400 },
    });
  });

  test('accepts another match a day later', async () => {
    await fillDailyLimit();

    server.clock.advanceBy(DAY_MS);

    await expect(startMatch(creator, opponent)).resolves.toBeDefined();
  });

  test('accepts a repeat of a stored match', async () => {
    const { matchId } = await startMatch(creator, opponent);
    await fillDailyLimit();

    expect(await startMatch(creator, opponent, { matchId })).toMatchObject({ matchId });
  });
});

describe.each([
  { blocker: 'opponent', createBlock: () => opponent.api.blocks.create({ userId: creator.id }) },
  { blocker: 'creator', createBlock: () => creator.api.blocks.create({ userId: opponent.id }) },
])('after a block by the $blocker', ({ createBlock }) => {
  test('only the match that started last is open for the opponent', async () => {
    await startMatch(creator, opponent, { points: 'A', startMs: TEST_START_TIME.getTime() - HOUR_MS });
    const { matchId } = await startMatch(creator, opponent, { points: 'A', startMs: TEST_START_TIME.getTime() });
    await startMatch(creator, opponent);

    await createBlock();

    expect(await listOpenMatchIds(opponent)).toEqual([matchId]);
  });

  test("a match without a point cannot change the opponent's rating", async () => {
    const position = await startMatch(creator, opponent);
    await createBlock();

    await recordRetirementOfOpponent(position);

    expect((await opponent.api.me.get()).rating).toBe(1200);
  });

  test('the match in progress is still rated', async () => {
    const position = await startMatch(creator, opponent, { points: 'A' });
    await createBlock();

    await recordRetirementOfOpponent(position);

    expect((await opponent.api.me.get()).rating).toBe(1184);
  });

  test('the opponent finds the result among those to confirm', async () => {
    const position = await startMatch(creator, opponent, { points: 'A' });
    await createBlock();

    await recordRetirementOfOpponent(position);

    expect((await opponent.api.disputes.listUnconfirmed()).matches).toMatchObject([{ id: position.matchId }]);
  });

  test('the opponent can dispute the result', async () => {
    const position = await startMatch(creator, opponent, { points: 'A' });
    await createBlock();
    await recordRetirementOfOpponent(position);

    await opponent.api.disputes.dispute({ matchId: position.matchId });

    expect((await opponent.api.me.get()).rating).toBe(1200);
  });
});

test.each([
  { state: 'suspended', removeCreator: () => suspendUser(server.context, creator.id) },
  { state: 'deleted', removeCreator: () => creator.api.account.delete() },
])("a $state creator's match leaves the opponent's open matches", async ({ removeCreator }) => {
  await creator.api.matches.create(buildMatchInput(creator, opponent));

  await removeCreator();

  expect(await listOpenMatchIds(opponent)).toEqual([]);
});
