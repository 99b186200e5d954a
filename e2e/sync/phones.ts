import { onTestFinished, vi } from 'vitest';
import { HOUR_MS } from '../../apps/server/src/time';
import type { TestPlayer, TestServer } from '../../apps/server/test/testServer';
import { buildDraft, createDevice } from './device';

const RALLY_DURATION_MS = 400;

export type Phone = ReturnType<typeof createPhone>;

export function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, { timeout: 20_000, interval: 5 });
}

/** Creates two players and a phone for each. A match that one phone starts is against the other's player. */
export async function createOpposingPhones(server: TestServer) {
  const [firstPlayer, secondPlayer] = await Promise.all([server.createPlayer(), server.createPlayer()]);
  return [createPhone(server, firstPlayer, secondPlayer), createPhone(server, secondPlayer, firstPlayer)];
}

/** The phone stops when the test ends. */
export function createPhone(server: TestServer, player: TestPlayer, opponent: TestPlayer, deviceId?: string) {
  const startMs = server.context.clock.getNow().getTime() - HOUR_MS;
  const device = createDevice({ baseUrl: server.url, token: player.token, userId: player.id, startMs, deviceId });
  onTestFinished(device.stop);

  function scorePoints(matchId: string, points: string) {
    for (const side of points) {
      device.clock.advanceBy(RALLY_DURATION_MS);
      device.store.recordInput(matchId, { type: 'point', side: side === 'A' ? 'A' : 'B' });
    }
  }

  function startMatch(points: string) {
    const matchId = device.store.createMatch(buildDraft(player, opponent));
    scorePoints(matchId, points);
    return matchId;
  }

  return Object.assign(device, {
    player,
    scorePoints,
    startMatch,
    playMatch(points: string) {
      const matchId = startMatch(points);
      device.store.endMatch(matchId, { outcome: 'completed' });
      return matchId;
    },
    /** Ends all network faults and uploads what is pending. */
    async reconnect() {
      device.network.setFaults(() => 'none');
      device.setOnline(true);
      await device.store.uploadPendingMatches();
    },
    getServerGames: async (matchId: string) => (await player.api.matches.get({ matchId })).games,
  });
}
