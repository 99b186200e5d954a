import { GAME_TO_A, GAME_TO_B, getPointsForScore } from '@table-tennis/scoring/test';
import { describe, expect, test } from 'vitest';
import { playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import { createOpponents, playDoublesWithGuestPartner, playResults } from '../../../test/statistics';
import { addMilliseconds, DAY_MS } from '../../time';

const server = await setUpTestServer();

const EMPTY_TALLY = { wonCount: 0, totalCount: 0 };
const ONE_WIN = { wonCount: 1, totalCount: 1 };
const EMPTY_STRENGTH_GROUPS = { againstStronger: EMPTY_TALLY, againstEqual: EMPTY_TALLY, againstWeaker: EMPTY_TALLY };

describe('opponent strength', () => {
  test.each([
    { ratingGap: 50, expectedGroup: 'againstStronger' },
    { ratingGap: 49, expectedGroup: 'againstEqual' },
    { ratingGap: -49, expectedGroup: 'againstEqual' },
    { ratingGap: -50, expectedGroup: 'againstWeaker' },
  ])('a gap of $ratingGap before the match counts in $expectedGroup', async ({ ratingGap, expectedGroup }) => {
    const [player, opponent] = await createOpponents(server, { rating: 1200 }, { rating: 1200 + ratingGap });

    await playMatch(player, opponent);

    expect(await player.api.statistics.get({})).toMatchObject({ ...EMPTY_STRENGTH_GROUPS, [expectedGroup]: ONE_WIN });
  });

  test('doubles opponents who average 49.5 more are equal', async () => {
    const player = await server.createPlayer({ rating: 1200 });

    await playDoublesWithGuestPartner(player, await createOpponents(server, { rating: 1199 }, { rating: 1300 }));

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
    const [player, opponent] = await createOpponents(server);

    await playResults(player, opponent, 'L');
    await playDoublesWithGuestPartner(player, await createOpponents(server));

    expect(await player.api.statistics.get({})).toMatchObject({
      singles: { wonCount: 0, totalCount: 1 },
      doubles: ONE_WIN,
    });
  });

  test("points and games are counted from the player's side", async () => {
    const [player, opponent] = await createOpponents(server);

    await playMatch(player, opponent, { points: GAME_TO_A + GAME_TO_B + getPointsForScore({ a: 10, b: 12 }) });

    expect(await opponent.api.statistics.get({})).toMatchObject({
      servePoints: { wonCount: 12, totalCount: 22 },
      receivePoints: { wonCount: 11, totalCount: 22 },
      deuceGames: ONE_WIN,
      decidingGames: ONE_WIN,
    });
  });

  test('a retirement counts as a result but not in the average duration', async () => {
    const [player, opponent] = await createOpponents(server);
    const { durationSeconds } = await playMatch(player, opponent);
    const position = await startMatch(player, opponent, { points: 'AB' });

    await player.api.matches.finish({ ...position, outcome: 'retired', retiringSide: 'A' });

    expect(await player.api.statistics.get({})).toMatchObject({
      matches: { wonCount: 1, totalCount: 2 },
      averageDurationSeconds: durationSeconds,
    });
  });

  test('an abandoned match does not count', async () => {
    const [player, opponent] = await createOpponents(server);
    const position = await startMatch(player, opponent, { points: GAME_TO_A });

    await player.api.matches.finish({ ...position, outcome: 'abandoned' });

    expect((await player.api.statistics.get({})).matches).toEqual(EMPTY_TALLY);
  });

  test('streaks follow the order of the results', async () => {
    const [player, opponent] = await createOpponents(server);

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
      const [player, opponent] = await createOpponents(server, { tier: 'pro' });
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
