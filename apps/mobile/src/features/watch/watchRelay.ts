import type { ReadonlyStore } from '@table-tennis/client';
import * as v from 'valibot';
import type { WatchAdapter } from '../../adapters/watch';
import { createPersistedStore } from '../../runtime/persistedStore';
import type { UserContext } from '../../runtime/userRuntime';
import type { DeviceRegistry } from '../devices/deviceRegistry';
import { isQuotaUsedUp } from '../me/allowance';
import { startRelayCore } from './relayCore';

const WATCH_PLATFORM_NAMES: Record<WatchAdapter['platform'], string> = {
  watchOS: 'Apple Watch',
  wearOS: 'Wear OS',
};

/**
 * The system pairs a watch with the phone, so a watch registers itself with its first message unless it was
 * forgotten.
 */
export type WatchRelay = {
  forgottenWatchIds: ReadonlyStore<string[]>;
  forgetWatch: (watchId: string) => void;
  restoreForgottenWatches: () => void;
  stop: () => void;
};

export function startWatchRelay(context: UserContext, deviceRegistry: DeviceRegistry): WatchRelay {
  const { adapters, locale, matchStore, storage, userId } = context;
  const { watch, appState, clock, generateId } = adapters;
  const forgottenWatchIds = createPersistedStore(
    storage,
    'forgottenWatchIds',
    { schema: v.array(v.string()), migrations: [] },
    [],
  );
  const isWatchForgotten = (watchId: string): boolean => forgottenWatchIds.getState().includes(watchId);

  function registerWatch(watchId: string): void {
    deviceRegistry.addDevice({ id: watchId, kind: 'watch', name: WATCH_PLATFORM_NAMES[watch.platform] });
  }

  /** A match that another device scores has no subscription unless Live scoring is open. */
  function refreshReadOnlyMatch(): void {
    const view = matchStore.getCurrentMatch();
    if (view === undefined || view.isScoringDevice || view.hasEnded) return;
    matchStore.refreshMatch(view.match.id).catch(() => {
      // The watch's next message triggers another refresh.
    });
  }

  const core = startRelayCore({
    link: watch,
    matchStore,
    storage,
    clock,
    generateId,
    userId,
    getLanguage: () => locale.getState().language,
    isQuotaUsedUp: () => isQuotaUsedUp(context),
    isWatchForgotten,
    onMessage({ watchId, batteryPercent }) {
      if (isWatchForgotten(watchId)) return;
      registerWatch(watchId);
      deviceRegistry.updateLastSeen(watchId, batteryPercent);
      refreshReadOnlyMatch();
    },
    onError: console.error,
  });

  const unsubscribeFunctions = [
    locale.subscribe(core.sendSnapshot),
    watch.status.subscribe((status) => {
      if (status === 'reachable') core.sendSnapshot();
    }),
    appState.subscribe(({ isInForeground }) => {
      if (isInForeground) watch.refreshStatus();
    }),
  ];

  return {
    forgottenWatchIds,
    forgetWatch(watchId) {
      forgottenWatchIds.setValue([...forgottenWatchIds.getState(), watchId]);
      deviceRegistry.forgetDevice(watchId);
    },
    restoreForgottenWatches() {
      const latestWatchId = forgottenWatchIds.getState().at(-1);
      forgottenWatchIds.setValue([]);
      if (latestWatchId !== undefined) registerWatch(latestWatchId);
    },
    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      core.stop();
      core.sendEmptySnapshot();
    },
  };
}
