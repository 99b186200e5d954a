import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createApiClient, createMatchStore } from '../src';
import { buildMatchDraft, createManualClock, createMemoryStorage } from '.';

/** A match store without a socket. `getResponse` answers each of its HTTP requests. */
export function createStubbedStore(getResponse: () => Response) {
  const clock = createManualClock();
  const storage = createMemoryStorage();
  const requests: Request[] = [];
  const api = createApiClient({
    baseUrl: 'http://127.0.0.1',
    clock,
    getToken: () => null,
    async fetch(request) {
      requests.push(request);
      return getResponse();
    },
  });
  const store = createMatchStore({
    api,
    storage,
    clock,
    realtime: {
      status: createStore(() => ({ isConnected: false })),
      subscribe: () => () => undefined,
      appendEvents: () => Promise.reject(new Error('The socket is not connected')),
    },
    generateId: randomUUID,
    deviceId: 'phone-1',
    sourceDevice: 'phone',
    userId: randomUUID(),
  });

  function createMatch() {
    return store.createMatch(
      buildMatchDraft({
        rated: false,
        sideA: [{ userId: null, name: 'Mara' }],
        sideB: [{ userId: null, name: 'Bob' }],
      }),
    );
  }

  return {
    store,
    clock,
    storage,
    createMatch,
    countRequests: (matchId: string) => requests.filter((request) => request.url.includes(matchId)).length,
  };
}
