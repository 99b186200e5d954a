import { randomUUID } from 'node:crypto';
import { createStoredValue } from '@table-tennis/client';
import { createMemoryStorage } from '@table-tennis/client/test';
import { WebSocket } from 'ws';
import { getBackendUrl } from '../../server/test/backend/backendClient';
import { createFakeAdapters, type FakeAdapters } from '../dev/fakes/createFakeAdapters';
import type { HostAdapters } from '../src/adapters/appAdapters';
import { SESSION_KEY, sessionFormat } from '../src/runtime/session';

export type TestAdapters = FakeAdapters & { advanceClock: (durationMs: number) => void };
export type SignedInPlayer = { id: string; displayName: string | null; token: string };

/** One phone. Its clock runs in real time, and `advanceClock` moves it ahead without firing timers. */
export function createTestAdapters(hostOverrides: Partial<HostAdapters> = {}): TestAdapters {
  const adapters = createFakeAdapters({
    apiBaseUrl: getBackendUrl(),
    fetch: (request) => fetch(request),
    WebSocket,
    generateId: randomUUID,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    getDeviceLocale: () => ({ languageCodes: ['en'], countryCode: 'DE', timeZone: 'Europe/Berlin' }),
    ...hostOverrides,
  });
  let clockOffsetMs = 0;
  return {
    ...adapters,
    clock: { ...adapters.clock, getNowMs: () => Date.now() + clockOffsetMs },
    advanceClock: (durationMs) => void (clockOffsetMs += durationMs),
  };
}

export function createAdaptersInTimeZone(timeZone: string): TestAdapters {
  return createTestAdapters({ getDeviceLocale: () => ({ languageCodes: ['en'], countryCode: 'DE', timeZone }) });
}

export function storeSession(adapters: FakeAdapters, { id: userId, displayName, token }: SignedInPlayer) {
  createStoredValue(adapters.secureStorage, SESSION_KEY, sessionFormat).write({
    userId,
    displayName,
    token,
    renewedAtMs: adapters.clock.getNowMs(),
  });
}
