import { randomUUID } from 'node:crypto';
import { createApiClient, createMatchStore, createRealtimeConnection, type MatchDraft } from '@table-tennis/client';
import { createManualClock, createMemoryStorage } from '@table-tennis/client/test';
import { createUnreliableNetwork } from './unreliableNetwork';

export type Device = ReturnType<typeof createDevice>;

/** `userId` is null for a table screen. */
type DeviceOptions = { baseUrl: string; token: string; userId: string | null; startMs: number; deviceId?: string };

/** A phone or a table screen: the real client on its own storage, clock and network. */
export function createDevice({ baseUrl, token, userId, startMs, deviceId = randomUUID() }: DeviceOptions) {
  const storage = createMemoryStorage();
  const clock = createManualClock(startMs);
  const network = createUnreliableNetwork();

  function startApp() {
    const options = { baseUrl, clock, getToken: () => token };
    const api = createApiClient({ ...options, fetch: network.fetch });
    const realtime = createRealtimeConnection({
      ...options,
      WebSocket: network.WebSocket,
      onUnauthorized: () => undefined,
    });
    const store = createMatchStore({
      api,
      realtime,
      storage,
      clock,
      deviceId,
      userId,
      generateId: randomUUID,
      sourceDevice: userId === null ? 'screen' : 'phone',
    });
    if (network.isOnline()) realtime.connect();
    void store.uploadPendingMatches();
    return { realtime, store };
  }

  const device = {
    deviceId,
    storage,
    clock,
    network,
    ...startApp(),
    stop() {
      device.store.stop();
      device.realtime.disconnect();
    },
    /** Kills the app and starts it again on the same storage. */
    restart() {
      device.stop();
      Object.assign(device, startApp());
    },
    setOnline(isOnline: boolean) {
      network.setOnline(isOnline);
      if (isOnline) device.realtime.connect();
      else device.realtime.disconnect();
    },
  };
  return device;
}

export function buildDraft(creator: { id: string }, opponent: { id: string }): MatchDraft {
  return {
    type: 'singles',
    bestOf: 3,
    firstServingSide: 'A',
    rated: true,
    sideA: [{ userId: creator.id, name: 'Mara' }],
    sideB: [{ userId: opponent.id, name: 'Jonas' }],
    table: null,
    conversationId: null,
  };
}
