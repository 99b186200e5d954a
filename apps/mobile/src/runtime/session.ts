import { createApiClient, getErrorCode, type StoredFormat } from '@table-tennis/client';
import { SessionSchema } from '@table-tennis/contract';
import * as v from 'valibot';
import type { AppAdapters } from '../adapters/appAdapters';
import { createPersistedStore } from './persistedStore';

// Secure storage holds about 2 kB a value.
const MAX_PENDING_REVOCATION_COUNT = 5;

const StoredSessionSchema = v.object({ ...SessionSchema.entries, renewedAtMs: v.number() });
export type StoredSession = v.InferOutput<typeof StoredSessionSchema>;

export const SESSION_KEY = 'session';
export const sessionFormat: StoredFormat<StoredSession> = { schema: StoredSessionSchema, migrations: [] };

type SessionRevoker = { revokeToken: (token: string) => void; retryRevocations: () => void };

/** Revokes signed-out sessions on the server. After an offline sign-out it keeps trying, so that pushes to this phone stop. */
export function createSessionRevoker({ secureStorage, apiBaseUrl, fetch, clock }: AppAdapters): SessionRevoker {
  const pendingTokens = createPersistedStore(
    secureStorage,
    'signedOutTokens',
    { schema: v.array(v.string()), migrations: [] },
    [],
  );

  async function sendRevocation(token: string): Promise<void> {
    try {
      await createApiClient({ baseUrl: apiBaseUrl, fetch, clock, getToken: () => token }).auth.deleteSession();
    } catch (error) {
      if (getErrorCode(error) !== 'UNAUTHORIZED') return;
    }
    pendingTokens.setValue(pendingTokens.getState().filter((pendingToken) => pendingToken !== token));
  }

  function retryRevocations(): void {
    for (const token of pendingTokens.getState()) void sendRevocation(token);
  }

  return {
    revokeToken(token) {
      pendingTokens.setValue([...pendingTokens.getState(), token].slice(-MAX_PENDING_REVOCATION_COUNT));
      retryRevocations();
    },
    retryRevocations,
  };
}
