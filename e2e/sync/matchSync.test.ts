import { createEvent } from '@table-tennis/scoring/test';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MATCH_TO_A, MATCH_TO_B } from '../../apps/server/test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../apps/server/test/setUpTestServer';
import type { TestPlayer } from '../../apps/server/test/testServer';
import { buildDraft, createDevice, type Device } from './device';

const server = await setUpTestServer();
let mara: TestPlayer;
let jonas: TestPlayer;
let maraPhone: Device;
let jonasPhone: Device;

beforeEach(async () => {
  [mara, jonas] = await Promise.all([server.createPlayer(), server.createPlayer()]);
  [maraPhone, jonasPhone] = [mara, jonas].map(({ id, token }) =>
    createDevice({ baseUrl: server.url, token, userId: id, startMs: TEST_START_TIME.getTime() - 3_600_000 }),
  );
});

afterEach(() => {
  maraPhone.stop();
  jonasPhone.stop();
});

function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, { timeout: 20_000, interval: 5 });
}

function scorePoints(device: Device, matchId: string, points: string) {
  for (const side of points) {
    device.clock.advanceBy(400);
    device.store.recordInput(matchId, { type: 'point', side: side === 'A' ? 'A' : 'B' });
  }
}

function createMatch(points: string) {
  const matchId = maraPhone.store.createMatch(buildDraft(mara, jonas));
  scorePoints(maraPhone, matchId, points);
  return matchId;
}

function playMatch(points: string) {
  const matchId = createMatch(points);
  maraPhone.store.endMatch(matchId, { outcome: 'completed' });
  return matchId;
}

async function reconnectDevice(device: Device) {
  device.network.setFaults(() => 'none');
  device.setOnline(true);
  await device.store.uploadPending();
}

async function getServerGames(matchId: string) {
  return (await jonas.api.matches.get({ matchId })).games;
}

describe('upload', () => {
  test('a match that is created, scored and confirmed offline survives a restart and is rated', async () => {
    maraPhone.setOnline(false);
    playMatch(MATCH_TO_A);
    maraPhone.restart();

    await reconnectDevice(maraPhone);

    expect(await mara.api.me.get()).toMatchObject({ rating: 1216, remainingMatchCount: 9 });
  });

  test('offline matches are rated in the order of play', async () => {
    maraPhone.setOnline(false);
    playMatch(MATCH_TO_B);
    playMatch(MATCH_TO_A);

    await reconnectDevice(maraPhone);

    expect((await mara.api.me.get()).recentRatings).toEqual([1200, 1184, 1201]);
  });

  test('points whose response was lost count once', async () => {
    maraPhone.realtime.disconnect();
    const matchId = createMatch('A');
    await maraPhone.store.uploadPending();
    maraPhone.network.setFaults(() => 'loseResponse');
    scorePoints(maraPhone, matchId, 'AB');
    await maraPhone.store.uploadPending();

    await reconnectDevice(maraPhone);

    expect(await getServerGames(matchId)).toEqual([{ a: 2, b: 1 }]);
    expect(maraPhone.store.getMatch(matchId)).toMatchObject({ isUploaded: true, state: { games: [{ a: 2, b: 1 }] } });
  });

  test('a failed upload is retried by a timer', async () => {
    maraPhone.setOnline(false);
    const matchId = createMatch('A');
    await maraPhone.store.uploadPending();
    maraPhone.network.setOnline(true);

    maraPhone.clock.advanceBy(10_000);

    await waitUntil(() => maraPhone.store.getMatch(matchId)?.isUploaded);
    expect(await getServerGames(matchId)).toEqual([{ a: 1, b: 0 }]);
  });

  test('an append that the socket does not answer is sent again', async () => {
    const matchId = createMatch('');
    await waitUntil(
      () => maraPhone.realtime.status.getState().isConnected && maraPhone.store.getMatch(matchId)?.isUploaded,
    );
    await maraPhone.store.uploadPending();
    maraPhone.network.setFaults(() => 'loseRequest');
    scorePoints(maraPhone, matchId, 'B');
    maraPhone.network.setFaults(() => 'none');

    maraPhone.clock.advanceBy(3_000);

    await waitUntil(() => maraPhone.store.getMatch(matchId)?.isUploaded);
    expect(await getServerGames(matchId)).toEqual([{ a: 0, b: 1 }]);
  });

  test('a match that the server rejects keeps its points and does not block a later one', async () => {
    maraPhone.setOnline(false);
    const rejectedMatchId = maraPhone.store.createMatch(buildDraft(mara, mara));
    scorePoints(maraPhone, rejectedMatchId, 'A');
    const laterMatchId = createMatch('B');

    await reconnectDevice(maraPhone);

    expect(await getServerGames(laterMatchId)).toEqual([{ a: 0, b: 1 }]);
    expect(maraPhone.store.getMatch(rejectedMatchId)?.unsentPointCount).toBe(1);
  });

  test('points that a restored backup lacks are uploaded again', async () => {
    const matchId = createMatch('AAB');
    await maraPhone.store.uploadPending();
    await server.db.deleteFrom('matchEvents').where('matchId', '=', matchId).where('seq', '>', 1).execute();
    await server.db.updateTable('matches').set({ lastSeq: 1 }).where('id', '=', matchId).execute();

    scorePoints(maraPhone, matchId, 'B');
    await maraPhone.store.uploadPending();
    await maraPhone.store.uploadPending();

    expect(await getServerGames(matchId)).toEqual([{ a: 2, b: 2 }]);
  });

  test('a match in progress that a restored backup lacks is uploaded again', async () => {
    const matchId = createMatch('AAB');
    await maraPhone.store.uploadPending();
    await server.db.deleteFrom('matches').where('id', '=', matchId).execute();

    scorePoints(maraPhone, matchId, 'B');
    await maraPhone.store.uploadPending();
    await maraPhone.store.uploadPending();

    expect(await getServerGames(matchId)).toEqual([{ a: 2, b: 2 }]);
  });

  test('a later match is not rated while an earlier one is waiting for a retry', async () => {
    maraPhone.setOnline(false);
    playMatch(MATCH_TO_B);
    playMatch(MATCH_TO_A);
    await maraPhone.store.uploadPending();
    maraPhone.network.setOnline(true);
    maraPhone.network.setFaults(vi.fn().mockReturnValueOnce('loseRequest').mockReturnValue('none'));

    await maraPhone.store.uploadPending();
    await maraPhone.store.uploadPending();

    expect((await mara.api.me.get()).recentRatings).toEqual([1200, 1184, 1201]);
  });
});

describe('another phone', () => {
  let matchId: string;

  beforeEach(async () => {
    matchId = createMatch('AB');
    await maraPhone.store.uploadPending();
    jonasPhone.store.followMatch(matchId);
    await waitUntil(() => jonasPhone.store.getMatch(matchId));
  });

  async function takeOverWhileMaraScoresOffline() {
    maraPhone.setOnline(false);
    scorePoints(maraPhone, matchId, 'AAA');
    jonasPhone.store.takeOverScoring(matchId);
    scorePoints(jonasPhone, matchId, 'AB');
    await jonasPhone.store.uploadPending();
  }

  test('catches up after a missed publication', async () => {
    jonasPhone.network.setFaults(vi.fn().mockReturnValueOnce('loseResponse').mockReturnValue('none'));

    await mara.api.matches.appendEvents({
      matchId,
      expectedSeq: 2,
      events: [createEvent({ type: 'point', side: 'A' })],
    });
    await mara.api.matches.appendEvents({
      matchId,
      expectedSeq: 3,
      events: [createEvent({ type: 'point', side: 'B' })],
    });

    await waitUntil(() => jonasPhone.store.getMatch(matchId)?.events.length === 4);
    expect(jonasPhone.store.getMatch(matchId)?.state.games).toEqual([{ a: 2, b: 2 }]);
  });

  test('keeps its watch and buttons on its own match while it shows this one', () => {
    const ownMatchId = jonasPhone.store.createMatch(buildDraft(jonas, mara));
    jonasPhone.clock.advanceBy(1_000);

    jonasPhone.store.setCurrentMatch(matchId);

    expect(jonasPhone.store.getCurrentMatch()?.match.id).toBe(ownMatchId);
  });

  test('cannot score without taking over', () => {
    expect(jonasPhone.store.recordInput(matchId, { type: 'point', side: 'B' })).toBe('notScoringDevice');
  });

  test.each([true, false])(
    'with isOnline %s, its takeover is pending only until the server has it',
    async (isOnline) => {
      jonasPhone.setOnline(isOnline);

      jonasPhone.store.takeOverScoring(matchId);
      await jonasPhone.store.uploadPending();

      expect(jonasPhone.store.getMatch(matchId)?.hasPendingTakeover).toBe(!isOnline);
    },
  );

  test('takes over at the same score without asking the first phone anything', async () => {
    jonasPhone.store.takeOverScoring(matchId);

    await waitUntil(() => maraPhone.store.getMatch(matchId)?.isScoringDevice === false);
    expect(maraPhone.store.getMatch(matchId)?.ownVersionState).toBeNull();
  });

  test("after its takeover, the first phone's unsent points are kept but not added", async () => {
    await takeOverWhileMaraScoresOffline();

    await reconnectDevice(maraPhone);

    expect(await getServerGames(matchId)).toEqual([{ a: 2, b: 2 }]);
    expect(maraPhone.store.getMatch(matchId)).toMatchObject({
      isScoringDevice: false,
      ownVersionState: { games: [{ a: 4, b: 1 }] },
    });
  });

  test('after its takeover, the first phone can take over again with its own score', async () => {
    await takeOverWhileMaraScoresOffline();
    await reconnectDevice(maraPhone);

    maraPhone.store.restoreOwnVersion(matchId);
    await maraPhone.store.uploadPending();

    expect(await getServerGames(matchId)).toEqual([{ a: 4, b: 1 }]);
  });

  test('after it has ended the match, the first phone can save its own score as an unrated match', async () => {
    await takeOverWhileMaraScoresOffline();
    jonasPhone.store.endMatch(matchId, { outcome: 'abandoned' });
    await jonasPhone.store.uploadPending();
    await reconnectDevice(maraPhone);

    const newMatchId = String(maraPhone.store.saveOwnVersion(matchId));
    await maraPhone.store.uploadPending();

    expect(await jonas.api.matches.get({ matchId: newMatchId })).toMatchObject({
      rated: false,
      games: [{ a: 4, b: 1 }],
    });
  });
});

describe('local storage', () => {
  test('an input that cannot be stored is not shown as counted', () => {
    maraPhone.setOnline(false);
    const matchId = createMatch('A');
    maraPhone.storage.setItem = () => {
      throw new Error('The disk is full');
    };

    expect(() => scorePoints(maraPhone, matchId, 'B')).toThrow('The disk is full');
    expect(maraPhone.store.getMatch(matchId)?.state.games).toEqual([{ a: 1, b: 0 }]);
  });

  test.each([
    { isOnline: true, expectedMatchCount: 10 },
    { isOnline: false, expectedMatchCount: 12 },
  ])(
    'with isOnline $isOnline, $expectedMatchCount of 12 ended matches stay on the phone',
    async ({ isOnline, expectedMatchCount }) => {
      maraPhone.setOnline(isOnline);
      for (let matchIndex = 0; matchIndex < 12; matchIndex += 1)
        maraPhone.store.endMatch(createMatch(''), { outcome: 'abandoned' });
      await maraPhone.store.uploadPending();

      maraPhone.restart();

      expect(maraPhone.store.views.getState().size).toBe(expectedMatchCount);
    },
  );

  test('a match that was last used two hours ago takes no more watch or button input', () => {
    maraPhone.setOnline(false);
    createMatch('A');

    maraPhone.clock.advanceBy(2 * 3_600_000);

    expect(maraPhone.store.getCurrentMatch()).toBeUndefined();
  });
});
