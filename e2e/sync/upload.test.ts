import { beforeEach, describe, expect, test, vi } from 'vitest';
import { DAY_MS } from '../../apps/server/src/time';
import { MATCH_TO_A, MATCH_TO_B } from '../../apps/server/test/matches';
import { setUpTestServer } from '../../apps/server/test/setUpTestServer';
import { buildDraft } from './device';
import { createOpposingPhones, waitUntil, type Phone } from './phones';

const server = await setUpTestServer();
let maraPhone: Phone;
let jonasPhone: Phone;

beforeEach(async () => {
  [maraPhone, jonasPhone] = await createOpposingPhones(server);
});

test('a match that is created, scored and confirmed offline survives a restart and is rated', async () => {
  maraPhone.setOnline(false);
  maraPhone.playMatch(MATCH_TO_A);
  maraPhone.restart();

  await maraPhone.reconnect();

  expect(await maraPhone.player.api.me.get()).toMatchObject({ rating: 1216, remainingMatchCount: 9 });
});

test('offline matches are rated in the order of play', async () => {
  maraPhone.setOnline(false);
  maraPhone.playMatch(MATCH_TO_B);
  maraPhone.playMatch(MATCH_TO_A);

  await maraPhone.reconnect();

  expect((await maraPhone.player.api.me.get()).recentRatings).toEqual([1200, 1184, 1201]);
});

test('points whose response was lost count once', async () => {
  maraPhone.realtime.disconnect();
  const matchId = maraPhone.startMatch('A');
  await maraPhone.store.uploadPendingMatches();
  maraPhone.network.setFaults(() => 'loseResponse');
  maraPhone.scorePoints(matchId, 'AB');
  await maraPhone.store.uploadPendingMatches();

  await maraPhone.reconnect();

  expect(await jonasPhone.getServerGames(matchId)).toEqual([{ a: 2, b: 1 }]);
  expect(maraPhone.store.getMatch(matchId)).toMatchObject({ isUploaded: true, state: { games: [{ a: 2, b: 1 }] } });
});

test('a failed upload is retried by a timer', async () => {
  maraPhone.setOnline(false);
  const matchId = maraPhone.startMatch('A');
  await maraPhone.store.uploadPendingMatches();
  maraPhone.network.setOnline(true);

  maraPhone.clock.advanceBy(10_000);

  await waitUntil(() => maraPhone.store.getMatch(matchId)?.isUploaded);
  expect(await jonasPhone.getServerGames(matchId)).toEqual([{ a: 1, b: 0 }]);
});

test('an append that the socket does not answer is sent again', async () => {
  const matchId = maraPhone.startMatch('');
  await waitUntil(
    () => maraPhone.realtime.status.getState().isConnected && maraPhone.store.getMatch(matchId)?.isUploaded,
  );
  await maraPhone.store.uploadPendingMatches();
  maraPhone.network.setFaults(() => 'loseRequest');
  maraPhone.scorePoints(matchId, 'B');
  maraPhone.network.setFaults(() => 'none');

  maraPhone.clock.advanceBy(3_000);

  await waitUntil(() => maraPhone.store.getMatch(matchId)?.isUploaded);
  expect(await jonasPhone.getServerGames(matchId)).toEqual([{ a: 0, b: 1 }]);
});

test.each(['loseRequest', 'serviceUnavailable'])(
  'after the fault %s, a later match is not rated first',
  async (fault) => {
    maraPhone.setOnline(false);
    maraPhone.playMatch(MATCH_TO_B);
    maraPhone.playMatch(MATCH_TO_A);
    await maraPhone.store.uploadPendingMatches();
    maraPhone.network.setOnline(true);
    maraPhone.network.setFaults(vi.fn().mockReturnValueOnce(fault).mockReturnValue('none'));

    await maraPhone.store.uploadPendingMatches();
    await maraPhone.store.uploadPendingMatches();

    expect((await maraPhone.player.api.me.get()).recentRatings).toEqual([1200, 1184, 1201]);
  },
);

test.each([
  { isOnline: true, expectedMatchCount: 10 },
  { isOnline: false, expectedMatchCount: 12 },
])(
  'with isOnline $isOnline, $expectedMatchCount of 12 ended matches stay on the phone',
  async ({ isOnline, expectedMatchCount }) => {
    maraPhone.setOnline(isOnline);
    for (let matchIndex = 0; matchIndex < 12; matchIndex += 1)
      maraPhone.store.endMatch(maraPhone.startMatch(''), { outcome: 'abandoned' });
    await maraPhone.store.uploadPendingMatches();

    maraPhone.restart();

    expect(maraPhone.store.views.getState().size).toBe(expectedMatchCount);
  },
);

test('a match that the server rejects does not block a later one', async () => {
  maraPhone.setOnline(false);
  maraPhone.store.createMatch(buildDraft(maraPhone.player, maraPhone.player));
  const laterMatchId = maraPhone.startMatch('B');

  await maraPhone.reconnect();

  expect(await jonasPhone.getServerGames(laterMatchId)).toEqual([{ a: 0, b: 1 }]);
});

describe('a match that its scorer was removed from while offline', () => {
  let matchId: string;

  beforeEach(async () => {
    matchId = maraPhone.startMatch('');
    await maraPhone.store.uploadPendingMatches();
    await jonasPhone.store.refreshMatch(matchId);
    jonasPhone.setOnline(false);
    jonasPhone.store.takeOverScoring(matchId);
    jonasPhone.scorePoints(matchId, MATCH_TO_B);
    jonasPhone.store.endMatch(matchId, { outcome: 'completed' });
    await maraPhone.player.api.blocks.create({ userId: jonasPhone.player.id });
    await jonasPhone.reconnect();
  });

  test('is reported as rejected', () => {
    expect(jonasPhone.store.uploadErrors.getState().get(matchId)).toBe('REJECTED');
  });

  test('keeps its points across a restart', () => {
    jonasPhone.restart();

    expect(jonasPhone.store.getMatch(matchId)?.unsentPointCount).toBe(MATCH_TO_B.length);
  });

  test('can be saved as a separate unrated match', async () => {
    jonasPhone.store.saveRejectedMatch(matchId);
    await jonasPhone.store.uploadPendingMatches();

    const { matches } = await jonasPhone.player.api.matches.listHistory({});
    expect(matches).toMatchObject([{ rated: false, winningSide: 'B' }]);
  });

  test.each(['saveRejectedMatch', 'discardMatch'] as const)('is removed from storage by %s', (action) => {
    jonasPhone.store[action](matchId);
    jonasPhone.restart();

    expect(jonasPhone.store.getMatch(matchId)).toBeUndefined();
  });
});

test("a phone whose clock is a month behind uses this month's quota", async () => {
  const { id, api } = maraPhone.player;
  await server.db.updateTable('users').set({ createdAt: '2026-01-01' }).where('id', '=', id).execute();
  maraPhone.clock.advanceBy(-30 * DAY_MS);

  maraPhone.startMatch('A');
  await maraPhone.store.uploadPendingMatches();

  expect((await api.me.get()).remainingMatchCount).toBe(9);
});
