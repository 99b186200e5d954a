import { createApiClient, createScopedStorage, createStoredValue, type ReadonlyStore } from '@table-tennis/client';
import { ScreenCredentialsSchema, type Language, type ScreenCredentials } from '@table-tennis/contract';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { startScreenRuntime, type ScreenHost, type ScreenRuntime } from './screenRuntime';

type SessionState = {
  /** Null while the screen is not paired. */
  runtime: ScreenRuntime | null;
  /** Set after the server revoked the token. `language` is that of the former club. */
  revocation: { language: Language | undefined } | null;
};

export type ScreenSession = {
  state: ReadonlyStore<SessionState>;
  pairScreen: (pairingCode: string) => Promise<void>;
};

export function createScreenSession(host: ScreenHost): ScreenSession {
  const state = createStore<SessionState>(() => ({ runtime: null, revocation: null }));
  const publicApi = createApiClient({ ...host, getToken: () => null });
  const storedCredentials = createStoredValue(host.storage, 'credentials', {
    schema: ScreenCredentialsSchema,
    migrations: [],
  });

  function startRuntime(credentials: ScreenCredentials): void {
    const storage = createScopedStorage(host.storage, `screen.${credentials.screenId}`);
    const runtime = startScreenRuntime({ ...host, storage }, credentials, () => {
      runtime.stop();
      storedCredentials.remove();
      for (const key of storage.getAllKeys()) storage.removeItem(key);
      state.setState({ runtime: null, revocation: { language: runtime.contentState.getState().content?.language } });
    });
    // A browser may evict the storage of a page that nobody touches, which would unpair it at the next reload.
    runtime.contentState.subscribe(({ content }, previousState) => {
      if (content !== previousState.content) storedCredentials.write(credentials);
    });
    state.setState({ runtime, revocation: null });
  }

  const existingCredentials = storedCredentials.read();
  if (existingCredentials !== null) startRuntime(existingCredentials);

  return {
    state,
    async pairScreen(pairingCode) {
      const credentials = v.parse(ScreenCredentialsSchema, await publicApi.screens.pair({ pairingCode }));
      storedCredentials.write(credentials);
      startRuntime(credentials);
    },
  };
}
