import { MAX_RATING_HISTORY_LENGTH } from '@table-tennis/contract';
import { GAME_TO_A, GAME_TO_B, getPointsForScore } from '@table-tennis/scoring/test';
import { describe, expect, test } from 'vitest';
import { MATCH_TO_A, MATCH_TO_B, playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import type { PlayerOptions, TestPlayer } from '../../../test/testServer';
import { addMilliseconds, DAY_MS } from '../../time';

const server = await setUpTestServer();

const EMPTY_TALLY = { wonCount: 0, totalCount: 0 };
const ONE_WIN = { wonCount: 1, totalCount: 1 };
const EMPTY_STRENGTH_GROUPS = { againstStronger: EMPTY_TALLY, againstEqual: EMPTY_TALLY, againstWeaker: EMPTY_TALLY };

function createOpponents(playerOptions: PlayerOptions = {}, opponentOptions: PlayerOptions = {}) {
  return Promise.all([server.createPlayer(playerOptions), server.createPlayer(opponentOptions)]);
}

/** Plays one match for each letter of `results`, such as 'WWL'. */
async function playResults(player: TestPlayer, opponent: TestPlayer, results: string) {
  const matchIds = [];
  for (const result of results) {
    const match = await playMatch(player, opponent, { points: result === 'W' ? MATCH_TO_A : MATCH_TO_B });
    matchIds.push(match.id);
  }
  return matchIds;
}

function playDoublesWithGuestPartner(player: TestPlayer, opponents: TestPlayer[]) {
  return playMatch(player, opponents[0], {
    type: 'doubles',
    sideA: [{ userId: player.id }, { guestName: 'Partner' }],
    sideB: opponents.map(({ id }) => ({ userId: id })),
  });
}

function blockPlayer(blocker: TestPlayer, blocked: TestPlayer) {
  const block = { blockerId: blocker.id, blockedId: blocked.id, createdAt: TEST_START_TIME };
  return server.db.insertInto('blocks').values(block).execute();
}

describe('opponent strength', () => {
  test.each([
    { ratingGap: 50, expectedGroup: 'againstStronger' },
    { ratingGap: 49, expectedGroup: 'againstEqual' },
    { ratingGap: -49, expectedGroup: 'againstEqual' },
    { ratingGap: -50, expectedGroup: 'againstWeaker' },
  ])('a gap of $ratingGap before the match counts in $expectedGroup', async ({ ratingGap, expectedGroup }) => {
    const [player, opponent] = await createOpponents({ rating: 1200 }, { rating: 1200 + ratingGap });

    await playMatch(player, opponent);

    expect(await player.api.statistics.get({})).toMatchObject({ ...EMPTY_STRENGTH_GROUPS, [expectedGroup]: ONE_WIN });
  });

  test('doubles opponents who average 49.5 more are equal', async () => {
    const player = await server.createPlayer({ rating: 1200 });

    await playDoublesWithGuestPartner(player, await createOpponents({ rating: 1199 }, { rating: 1300 }));

    expect(await player.api.statistics.get({})).toMatchObject({ ...EMPTY_STRENGTH_GROUPS, againstEqual: ONE_WIN });
  });

  test('a match against a guest counts in the win rate but in no strength group', async () => {
    const player = await server.createPlayer();

    await playMatch(player, player, { sideB: [{ guestName: 'Guest' }] });

    expect(await player.api.statistics.get({})).toMatchObject({ ...EMPTY_STRENGTH_GROUPS, matches: ONE_WIN });
  });
});

describe('totals', () => {
  test('a player without matches has empty statistics', async () => {
    const player = await server.createPlayer();

    expect(await player.api.statistics.get({})).toMatchObject({
      matches: EMPTY_TALLY,
      servePoints: EMPTY_TALLY,
      averageDurationSeconds: null,
      currentStreak: null,
      ratingHistory: [],
      ratingChange: 0,
    });
  });

  test('singles and doubles are counted apart', async () => {
    const [player, opponent] = await createOpponents();

    await playResults(player, opponent, 'L');
    await playDoublesWithGuestPartner(player, await createOpponents());

    expect(await player.api.statistics.get({})).toMatchObject({
      singles: { wonCount: 0, totalCount: 1 },
      doubles: ONE_WIN,
    });
  });

  test("points and games are counted from the player's side", async () => {
    const [player, opponent] = await createOpponents();

    await playMatch(player, opponent, { points: GAME_TO_A + GAME_TO_B + getPointsForScore({ a: 10, b: 12 }) });

    expect(await opponent.api.statistics.get({})).toMatchObject({
      servePoints: { wonCount: 12, totalCount: 22 },
      receivePoints: { wonCount: 11, totalCount: 22 },
      deuceGames: ONE_WIN,
      decidingGames: ONE_WIN,
    });
  });

  test('a retirement counts as a result but not in the average duration', async () => {
    const [player, opponent] = await createOpponents();
    const { durationSeconds } = await playMatch(player, opponent);
    const position = await startMatch(player, opponent, { points: 'AB' });

    await player.api.matches.finish({ ...position, outcome: 'retired', retiringSide: 'A' });

    expect(await player.api.statistics.get({})).toMatchObject({
      matches: { wonCount: 1, totalCount: 2 },
      averageDurationSeconds: durationSeconds,
    });
  });

  test('an abandoned match does not count', async () => {
    const [player, opponent] = await createOpponents();
    const position = await startMatch(player, opponent, { points: GAME_TO_A });

    await player.api.matches.finish({ ...position, outcome: 'abandoned' });

    expect((await player.api.statistics.get({})).matches).toEqual(EMPTY_TALLY);
  });

  test('streaks follow the order of the results', async () => {
    const [player, opponent] = await createOpponents();

    await playResults(player, opponent, 'WWWLWLL');

    expect(await player.api.statistics.get({})).toMatchObject({
      longestWinStreakLength: 3,
      currentStreak: { isWinning: false, matchCount: 2 },
    });
  });
});

describe('periods', () => {
  test.each([
    { period: '30days', expectedMatchCount: 1 },
    { period: 'year', expectedMatchCount: 3 },
    { period: 'all', expectedMatchCount: 4 },
  ])(
    '$period covers $expectedMatchCount of the matches 29, 30, 364 and 365 days ago',
    async ({ period, expectedMatchCount }) => {
      const [player, opponent] = await createOpponents({ tier: 'pro' });
      for (const ageInDays of [365, 364, 30, 29]) {
        server.clock.setTime(addMilliseconds(TEST_START_TIME, -ageInDays * DAY_MS));
        await playMatch(player, opponent);
      }
      server.clock.setTime(TEST_START_TIME);

      const { matches, ratingHistory } = await player.api.statistics.get({ period });

      expect([matches.totalCount, ratingHistory.length]).toEqual([expectedMatchCount, expectedMatchCount]);
    },
  );

  test.each([
    { tier: 'free', period: 'year' },
    { tier: 'plus', period: 'year' },
    { tier: 'plus', period: 'all' },
  ])('tier $tier is refused period $period', async ({ tier, period }) => {
    const player = await server.createPlayer({ tier });

    await expect(player.api.statistics.get({ period })).rejects.toMatchObject({ code: 'TIER_REQUIRED' });
  });

  test('an expired Pro subscription is refused the longer periods', async () => {
    const player = await server.createPlayer({ tier: 'pro' });
    await server.db.updateTable('users').set({ tierExpiresAt: TEST_START_TIME }).where('id', '=', player.id).execute();

    await expect(player.api.statistics.get({ period: 'all' })).rejects.toMatchObject({ code: 'TIER_REQUIRED' });
  });
});

describe('rating history', () => {
  test('lists each change with its opponent, oldest first', async () => {
    const [player, opponent] = await createOpponents({}, { displayName: 'Jonas Weber' });

    await playResults(player, opponent, 'WL');

    expect(await player.api.statistics.get({})).toMatchObject({
      rating: 1199,
      ratingChange: -1,
      ratingHistory: [
        { kind: 'result', ratingBefore: 1200, ratingAfter: 1216, opponentName: 'Jonas Weber' },
        { kind: 'result', ratingBefore: 1216, ratingAfter: 1199, opponentName: 'Jonas Weber' },
      ],
    });
  });

  test('does not name a blocked opponent', async () => {
    const [player, opponent] = await createOpponents();
    await playMatch(player, opponent);

    await blockPlayer(opponent, player);

    expect((await player.api.statistics.get({})).ratingHistory).toMatchObject([{ opponentName: null }]);
  });

  test('lists every second change once there is one too many, ending with the latest', async () => {
    const player = await server.createPlayer();
    await server.context.pool.query(
      `WITH created_matches AS (
         INSERT INTO matches (id, type, best_of, first_serving_side, rated, scoring_device_id, scorer_id, created_at)
         SELECT gen_random_uuid(), 'singles', 3, 'A', true, 'phone-1', $1, $2 FROM generate_series(1, $3) RETURNING id
       )
       INSERT INTO rating_changes (match_id, user_id, kind, rating_before, rating_after, opponent_average_rating, created_at)
       SELECT id, $1, 'result', 999 + row_number() OVER (), 1000 + row_number() OVER (), 1200, $2 FROM created_matches`,
      [player.id, TEST_START_TIME, MAX_RATING_HISTORY_LENGTH + 1],
    );

    const { ratingHistory } = await player.api.statistics.get({});

    const expectedRatings = Array.from({ length: 101 }, (_value, index) => 1001 + 2 * index);
    expect(ratingHistory.map((entry) => entry.ratingAfter)).toEqual(expectedRatings);
  });
});

describe('head to head', () => {
  test('counts only the singles against that opponent', async () => {
    const [player, opponent] = await createOpponents();
    const otherOpponent = await server.createPlayer();
    await playResults(player, opponent, 'WWL');
    await playResults(player, otherOpponent, 'W');
    await playDoublesWithGuestPartner(player, [opponent, otherOpponent]);

    expect(await player.api.statistics.getHeadToHead({ opponentId: opponent.id })).toMatchObject({
      matches: { wonCount: 2, totalCount: 3 },
      games: { wonCount: 4, totalCount: 6 },
      points: { wonCount: 44, totalCount: 66 },
    });
  });

  test('lists the latest five results, newest first', async () => {
    const [player, opponent] = await createOpponents();
    const matchIds = await playResults(player, opponent, 'WWWWWL');

    const { recentResults } = await player.api.statistics.getHeadToHead({ opponentId: opponent.id });

    expect(recentResults.map((result) => result.matchId)).toEqual(matchIds.slice(1).reverse());
  });

  test('a blocked opponent is not found', async () => {
    const [player, opponent] = await createOpponents();
    await blockPlayer(opponent, player);

    await expect(player.api.statistics.getHeadToHead({ opponentId: opponent.id })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });
});

describe('match highlights', () => {
  test.each([
    { results: 'LWWW', ratedMatchCount: 10, expectedHighlights: { isBestRating: true, winStreakLength: 3 } },
    { results: 'LLW', ratedMatchCount: 10, expectedHighlights: { isBestRating: false, winStreakLength: 1 } },
    { results: 'WL', ratedMatchCount: 10, expectedHighlights: { isBestRating: false, winStreakLength: 0 } },
    { results: 'W', ratedMatchCount: 0, expectedHighlights: { isBestRating: false, winStreakLength: 1 } },
  ])(
    '$results after $ratedMatchCount rated matches gives $expectedHighlights',
    async ({ results, ratedMatchCount, expectedHighlights }) => {
      const [player, opponent] = await createOpponents({ ratedMatchCount });
      const matchIds = await playResults(player, opponent, results);

      expect(await player.api.statistics.getMatchHighlights({ matchId: matchIds.at(-1) })).toMatchObject(
        expectedHighlights,
      );
    },
  );

  test("another player's match is not found", async () => {
    const { id: matchId } = await playMatch(...(await createOpponents()));
    const otherPlayer = await server.createPlayer();

    await expect(otherPlayer.api.statistics.getMatchHighlights({ matchId })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });
});
