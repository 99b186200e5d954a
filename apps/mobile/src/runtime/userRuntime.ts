import { createTanstackQueryUtils, type RouterUtils } from '@orpc/tanstack-query';
import {
  createApiClient,
  createMatchStore,
  createRealtimeConnection,
  createScopedStorage,
  type ApiClient,
  type KeyValueStorage,
  type MatchStore,
  type ReadonlyStore,
  type RealtimeConnection,
} from '@table-tennis/client';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '../adapters/appAdapters';
import type { FeatureServices } from '../features/shell/featureServices';
import type { LocaleStore } from './locale';
import { createQueryCache } from './queryCache';
import type { StoredSession } from './session';

type ServerStatus = { isReachable: boolean; isUnauthorized: boolean };

/** The state and services of one signed-in user. */
export type UserContext = {
  userId: string;
  deviceId: string;
  adapters: AppAdapters;
  locale: LocaleStore;
  session: ReadonlyStore<StoredSession>;
  updateSession: (changes: Partial<StoredSession>) => void;
  serverStatus: ReadonlyStore<ServerStatus>;
  /** This user's part of the phone's storage. It persists after a sign-out. */
  storage: KeyValueStorage;
  api: ApiClient;
  /** TanStack Query options and keys for each route of `api`. */
  queries: RouterUtils<ApiClient>;
  queryClient: QueryClient;
  realtime: RealtimeConnection;
  matchStore: MatchStore;
};

export type StartFeatureServices = (context: UserContext) => FeatureServices;

export type UserRuntime = UserContext & { services: FeatureServices; clearCache: () => void; stop: () => void };

type UserRuntimeOptions = Pick<UserContext, 'adapters' | 'deviceId' | 'locale'> & {
  session: StoredSession;
  saveSession: (session: StoredSession) => void;
  startFeatureServices: StartFeatureServices;
};

/** Makes no network request. The socket and the first upload start after the first screen has rendered. */
export function startUserRuntime(options: UserRuntimeOptions): UserRuntime {
  const { adapters, deviceId, locale } = options;
  const { userId } = options.session;
  const { clock, generateId } = adapters;

  const session = createStore(() => options.session);
  const stopSavingSession = session.subscribe(options.saveSession);
  const serverStatus = createStore<ServerStatus>(() => ({ isReachable: true, isUnauthorized: false }));
  const storage = createScopedStorage(adapters.storage, `user.${userId}`);
  const queryCache = createQueryCache(storage);

  const connectionOptions = { baseUrl: adapters.apiBaseUrl, clock, getToken: () => session.getState().token };
  const api = createApiClient({
    ...connectionOptions,
    fetch: adapters.fetch,
    onRequestSettled(errorCode) {
      if (errorCode === 'UNREACHABLE') serverStatus.setState({ isReachable: false });
      else serverStatus.setState({ isReachable: true, isUnauthorized: errorCode === 'UNAUTHORIZED' });
    },
  });
  const realtime = createRealtimeConnection({
    ...connectionOptions,
    WebSocket: adapters.WebSocket,
    onUnauthorized: () => serverStatus.setState({ isUnauthorized: true }),
  });
  const matchStore = createMatchStore({
    api,
    realtime,
    storage,
    clock,
    generateId,
    deviceId,
    userId,
    sourceDevice: 'phone',
  });

  const context: UserContext = {
    userId,
    deviceId,
    adapters,
    locale,
    session,
    updateSession: session.setState,
    serverStatus,
    storage,
    api,
    queries: createTanstackQueryUtils(api),
    queryClient: queryCache.queryClient,
    realtime,
    matchStore,
  };
  const services = options.startFeatureServices(context);

  return {
    ...context,
    services,
    clearCache: queryCache.clear,
    stop() {
      for (const service of Object.values(services)) service.stop();
      matchStore.stop();
      realtime.disconnect();
      queryCache.stopPersisting();
      stopSavingSession();
    },
  };
}
