import { createEvent } from '@table-tennis/scoring/test';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../apps/server/test/setUpTestServer';
import { buildDraft } from './device';
import { createOpposingPhones, createPhone, waitUntil, type Phone } from './phones';

const server = await setUpTestServer();
let maraPhone: Phone;
let jonasPhone: Phone;

beforeEach(async () => {
  [maraPhone, jonasPhone] = await createOpposingPhones(server);
});

test('a player who signs in on the scoring phone can continue its match', async () => {
  const matchId = maraPhone.startMatch('AB');
  await maraPhone.store.uploadPendingMatches();
  maraPhone.stop();
  const sharedPhone = createPhone(server, jonasPhone.player, maraPhone.player, maraPhone.deviceId);
  await sharedPhone.store.refreshMatch(matchId);

  sharedPhone.scorePoints(matchId, 'B');
  await sharedPhone.store.uploadPendingMatches();

  expect(await sharedPhone.getServerGames(matchId)).toEqual([{ a: 1, b: 2 }]);
});

describe('another phone', () => {
  let matchId: string;

  beforeEach(async () => {
    matchId = maraPhone.startMatch('AB');
    await maraPhone.store.uploadPendingMatches();
    jonasPhone.store.followMatch(matchId);
    await waitUntil(() => jonasPhone.store.getMatch(matchId));
  });

  async function takeOverWhileMaraScoresOffline() {
    maraPhone.setOnline(false);
    maraPhone.scorePoints(matchId, 'AAA');
    jonasPhone.store.takeOverScoring(matchId);
    jonasPhone.scorePoints(matchId, 'AB');
    await jonasPhone.store.uploadPendingMatches();
  }

  test('catches up after a missed publication', async () => {
    jonasPhone.network.setFaults(vi.fn().mockReturnValueOnce('loseResponse').mockReturnValue('none'));

    await maraPhone.player.api.matches.appendEvents({
      matchId,
      expectedSeq: 2,
      events: [createEvent({ type: 'point', side: 'A' })],
    });
    await maraPhone.player.api.matches.appendEvents({
      matchId,
      expectedSeq: 3,
      events: [createEvent({ type: 'point', side: 'B' })],
    });

    await waitUntil(() => jonasPhone.store.getMatch(matchId)?.events.length === 4);
    expect(jonasPhone.store.getMatch(matchId)?.state.games).toEqual([{ a: 2, b: 2 }]);
  });

  test('keeps its watch and buttons on its own match while it shows this one', () => {
    const ownMatchId = jonasPhone.store.createMatch(buildDraft(jonasPhone.player, maraPhone.player));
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
      await jonasPhone.store.uploadPendingMatches();

      expect(jonasPhone.store.getMatch(matchId)?.hasPendingTakeover).toBe(!isOnline);
    },
  );

  test('can withdraw a takeover that it has not uploaded', async () => {
    jonasPhone.setOnline(false);
    jonasPhone.store.takeOverScoring(matchId);
    await jonasPhone.store.uploadPendingMatches();

    jonasPhone.store.discardPendingOperations(matchId);
    await jonasPhone.reconnect();

    expect(await maraPhone.player.api.matches.get({ matchId })).toMatchObject({ scoringDeviceId: maraPhone.deviceId });
  });

  test('takes over at the same score without asking the first phone anything', async () => {
    jonasPhone.store.takeOverScoring(matchId);

    await waitUntil(() => maraPhone.store.getMatch(matchId)?.isScoringDevice === false);
    expect(maraPhone.store.getMatch(matchId)?.ownVersionState).toBeNull();
  });

  test("after its takeover, the first phone's unsent points are kept but not added", async () => {
    await takeOverWhileMaraScoresOffline();

    await maraPhone.reconnect();

    expect(await jonasPhone.getServerGames(matchId)).toEqual([{ a: 2, b: 2 }]);
    expect(maraPhone.store.getMatch(matchId)).toMatchObject({
      isScoringDevice: false,
      ownVersionState: { games: [{ a: 4, b: 1 }] },
    });
  });

  test('after its takeover, the first phone restores its score with a second takeover', async () => {
    await takeOverWhileMaraScoresOffline();
    await maraPhone.reconnect();

    maraPhone.store.restoreOwnVersion(matchId);
    await maraPhone.store.uploadPendingMatches();

    expect(await jonasPhone.getServerGames(matchId)).toEqual([{ a: 4, b: 1 }]);
  });

  test('after it has ended the match, the first phone can save its own score as an unrated match', async () => {
    await takeOverWhileMaraScoresOffline();
    jonasPhone.store.endMatch(matchId, { outcome: 'abandoned' });
    await jonasPhone.store.uploadPendingMatches();
    await maraPhone.reconnect();

    const newMatchId = String(maraPhone.store.saveOwnVersion(matchId));
    await maraPhone.store.uploadPendingMatches();

    expect(await jonasPhone.player.api.matches.get({ matchId: newMatchId })).toMatchObject({
      rated: false,
      games: [{ a: 4, b: 1 }],
    });
  });
});
