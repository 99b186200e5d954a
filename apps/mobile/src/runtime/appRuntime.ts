import { createApiClient, createStoredValue, type ApiClient, type ReadonlyStore } from '@table-tennis/client';
import type { Session } from '@table-tennis/contract';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '../adapters/appAdapters';
import { createLocaleStore, type LocaleStore } from './locale';
import { createSessionRevoker, SESSION_KEY, sessionFormat, type StoredSession } from './session';
import { startUserRuntime, type StartFeatureServices, type UserRuntime } from './userRuntime';

export type AppRuntime = {
  adapters: AppAdapters;
  /** Sends no token. */
  publicApi: ApiClient;
  locale: LocaleStore;
  /** Null while signed out. */
  user: ReadonlyStore<UserRuntime | null>;
  signIn: (session: Session) => void;
  /** Unsent matches stay on the phone and upload at that user's next sign-in. */
  signOut: () => void;
  stop: () => void;
};

export function createAppRuntime(adapters: AppAdapters, startFeatureServices: StartFeatureServices): AppRuntime {
  const { apiBaseUrl, fetch, clock, network } = adapters;
  const deviceId = getOrCreateDeviceId(adapters);
  const locale = createLocaleStore(adapters);
  const storedSession = createStoredValue(adapters.secureStorage, SESSION_KEY, sessionFormat);
  const sessionRevoker = createSessionRevoker(adapters);
  const user = createStore<UserRuntime | null>(() => null);

  function startUser(session: StoredSession): void {
    user.setState(
      startUserRuntime({ adapters, deviceId, locale, session, saveSession: storedSession.write, startFeatureServices }),
      true,
    );
  }

  const cachedSession = storedSession.read();
  if (cachedSession !== null) startUser(cachedSession);
  const stopObservingNetwork = network.subscribe(sessionRevoker.retryRevocations);

  return {
    adapters,
    publicApi: createApiClient({ baseUrl: apiBaseUrl, fetch, clock, getToken: () => null }),
    locale,
    user,
    signIn(session) {
      const newSession = { ...session, renewedAtMs: clock.getNowMs() };
      storedSession.write(newSession);
      user.getState()?.stop();
      startUser(newSession);
    },
    signOut() {
      const signedInUser = user.getState();
      if (signedInUser === null) return;
      signedInUser.stop();
      signedInUser.clearCache();
      storedSession.remove();
      user.setState(null, true);
      sessionRevoker.revokeToken(signedInUser.session.getState().token);
    },
    stop() {
      stopObservingNetwork();
      user.getState()?.stop();
    },
  };
}

/** Secure storage is not restored to another phone from a backup, so two phones never share an id. */
function getOrCreateDeviceId({ secureStorage, generateId }: AppAdapters): string {
  const storedDeviceId = createStoredValue(secureStorage, 'deviceId', { schema: v.string(), migrations: [] });
  const existingDeviceId = storedDeviceId.read();
  if (existingDeviceId !== null) return existingDeviceId;

  const deviceId = generateId();
  storedDeviceId.write(deviceId);
  return deviceId;
}
