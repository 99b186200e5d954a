import { createEvent } from '@table-tennis/scoring/test';
import { beforeEach, describe, expect, test } from 'vitest';
import { playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import type { TestPlayer } from '../../../test/testServer';
import { HOUR_MS } from '../../time';

const DECEMBER_TIME = '2026-12-20T12:00:00Z';

const server = await setUpTestServer();
let creator: TestPlayer;
let opponent: TestPlayer;

beforeEach(async () => {
  server.clock.setTime('2026-12-01T12:00:00Z');
  [creator, opponent] = await Promise.all([server.createPlayer(), server.createPlayer()]);
  server.clock.setTime(TEST_START_TIME);
});

async function getRemainingMatchCount(player = creator) {
  return (await player.api.me.get()).remainingMatchCount;
}

function startMatches(matchCount: number) {
  return Promise.all(Array.from({ length: matchCount }, () => startMatch(creator, opponent, { points: 'A' })));
}

describe('charge', () => {
  test.each([
    { points: '', expectedCount: 10 },
    { points: 'A', expectedCount: 9 },
    { points: 'ABABAB', expectedCount: 9 },
  ])('a match with points $points leaves $expectedCount', async ({ points, expectedCount }) => {
    await startMatch(creator, opponent, { points });

    expect(await getRemainingMatchCount()).toBe(expectedCount);
  });

  test('the opponent is not charged', async () => {
    await playMatch(creator, opponent);

    expect(await getRemainingMatchCount(opponent)).toBe(10);
  });

  test('a retirement before the first point is charged', async () => {
    await creator.api.matches.finish({
      ...(await startMatch(creator, opponent)),
      outcome: 'retired',
      retiringSide: 'B',
    });

    expect(await getRemainingMatchCount()).toBe(9);
  });

  test.each([
    { firstPointAt: '2026-12-31T22:59:00Z', expectedCount: 10 },
    { firstPointAt: '2026-12-31T23:00:00Z', expectedCount: 9 },
    { firstPointAt: '2027-06-01T00:00:00Z', expectedCount: 9 },
  ])(
    'in Berlin, a first point at $firstPointAt leaves $expectedCount in January',
    async ({ firstPointAt, expectedCount }) => {
      await startMatch(creator, opponent, { points: 'A', startMs: Date.parse(firstPointAt) });

      expect(await getRemainingMatchCount()).toBe(expectedCount);
    },
  );

  test('concurrent matches never take the count below 0', async () => {
    await startMatches(12);

    expect(await getRemainingMatchCount()).toBe(0);
  });

  test('a match over the quota is stored as unrated', async () => {
    await startMatches(10);

    expect(await playMatch(creator, opponent)).toMatchObject({
      status: 'finished',
      rated: false,
      unratedReason: 'quota',
      sideA: [{ ratingChange: null }],
    });
  });

  test('a paid tier has no limit', async () => {
    creator = await server.createPlayer({ tier: 'plus' });
    await startMatches(10);

    expect(await playMatch(creator, opponent)).toMatchObject({ rated: true });
  });
});

describe('a match that is dated December and arrives in January', () => {
  function startDecemberMatch(sentAt = server.clock.getNow().toISOString()) {
    const options = { points: 'A', createdAt: DECEMBER_TIME, startMs: Date.parse(DECEMBER_TIME), sentAt };
    return startMatch(creator, opponent, options);
  }

  test("is charged to December if the phone's clock is correct", async () => {
    await startDecemberMatch();

    expect(await getRemainingMatchCount()).toBe(10);
  });

  test("is charged to January if the phone's clock still shows December", async () => {
    await startDecemberMatch(DECEMBER_TIME);

    expect(await getRemainingMatchCount()).toBe(9);
  });

  test('is charged to January if the account was created in January', async () => {
    creator = await server.createPlayer();

    await startDecemberMatch();

    expect(await getRemainingMatchCount()).toBe(9);
  });

  test.each([
    { scoringDeviceId: 'phone-1', hourCount: 24, expectedCount: 9 },
    { scoringDeviceId: 'phone-1', hourCount: 23, expectedCount: 10 },
    { scoringDeviceId: 'phone-2', hourCount: 24, expectedCount: 10 },
  ])(
    'from phone-1 leaves $expectedCount if $scoringDeviceId created a match $hourCount hours earlier',
    async ({ scoringDeviceId, hourCount, expectedCount }) => {
      const createdAt = TEST_START_TIME.toISOString();
      await startMatch(creator, opponent, { scoringDeviceId, createdAt, sentAt: createdAt });
      server.clock.advanceBy(hourCount * HOUR_MS);

      await startDecemberMatch();

      expect(await getRemainingMatchCount()).toBe(expectedCount);
    },
  );
});

describe('refund', () => {
  test.each([
    { points: 'ABAB', expectedCount: 10 },
    { points: 'ABABA', expectedCount: 9 },
  ])('abandoning after $points leaves $expectedCount', async ({ points, expectedCount }) => {
    await creator.api.matches.finish({ ...(await startMatch(creator, opponent, { points })), outcome: 'abandoned' });

    expect(await getRemainingMatchCount()).toBe(expectedCount);
  });

  test.each([{ type: 'undo' }, { type: 'takeover', afterSeq: 0 }] as const)(
    'there is none after a fifth point was removed by $type',
    async (input) => {
      const position = await startMatch(creator, opponent, { points: 'ABABA' });
      const { lastSeq } = await creator.api.matches.appendEvents({ ...position, events: [createEvent(input)] });

      await creator.api.matches.finish({ matchId: position.matchId, expectedSeq: lastSeq, outcome: 'abandoned' });

      expect(await getRemainingMatchCount()).toBe(9);
    },
  );

  test("last month's match is not refunded to this month", async () => {
    await startMatches(1);
    const position = await startMatch(creator, opponent, { points: 'A', startMs: Date.parse(DECEMBER_TIME) });

    await creator.api.matches.finish({ ...position, outcome: 'abandoned' });

    expect(await getRemainingMatchCount()).toBe(9);
  });
});
