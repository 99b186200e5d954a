import type { ReadonlyStore } from '@table-tennis/client';
import { createStore } from 'zustand/vanilla';
import type { BackgroundScoringAdapter, ServiceNotification } from '../../src/adapters/backgroundScoring';

/** `serviceNotification` is null while the service is not running. */
type BackgroundState = { serviceNotification: ServiceNotification | null; hasUploadTask: boolean };

export type FakeBackgroundScoring = BackgroundScoringAdapter & { state: ReadonlyStore<BackgroundState> };

export function createFakeBackgroundScoring(): FakeBackgroundScoring {
  const state = createStore<BackgroundState>(() => ({ serviceNotification: null, hasUploadTask: false }));
  return {
    state,
    startService: (serviceNotification) => state.setState({ serviceNotification }),
    stopService: () => state.setState({ serviceNotification: null }),
    beginUploadTask: () => state.setState({ hasUploadTask: true }),
    endUploadTask: () => state.setState({ hasUploadTask: false }),
  };
}
