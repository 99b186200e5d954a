import type { ApiClient } from '../apiClient';
import type { Clock } from '../clock';
import type { RealtimeConnection } from '../realtime/realtimeConnection';
import type { KeyValueStorage } from '../storage';
import type { MatchRepository } from './matchRepository';

export type MatchStoreOptions = {
  api: Pick<ApiClient, 'matches'>;
  realtime: Pick<RealtimeConnection, 'status' | 'subscribe' | 'appendEvents'>;
  /** Scoped to one user or screen, so that unsent matches wait for that user's next sign-in. */
  storage: KeyValueStorage;
  clock: Clock;
  /** Returns a new lower-case UUID. */
  generateId: () => string;
  deviceId: string;
  sourceDevice: 'phone' | 'screen';
  /** Null on a table screen. */
  userId: string | null;
};

export type SyncDependencies = MatchStoreOptions & { repository: MatchRepository };

export type UploadDependencies = SyncDependencies & { refreshMatch: (matchId: string) => Promise<void> };
