import type { CancelTimer, MatchStore, ReadonlyStore } from '@table-tennis/client';
import type { AppAdapters } from '../../adapters/appAdapters';
import type { ServiceNotification } from '../../adapters/backgroundScoring';

/** The service holds a wake lock, so it needs a timeout for a match that is left unfinished. */
export const IDLE_TIMEOUT_MS = 30 * 60_000;
/** A rematch from the watch could not start the service again, because the app is in the background. */
export const REMATCH_TIMEOUT_MS = 5 * 60_000;

type ServiceControllerOptions = {
  matchStore: Pick<MatchStore, 'views' | 'getCurrentMatch'>;
  pairedDevices: ReadonlyStore<readonly unknown[]>;
  adapters: Pick<AppAdapters, 'appState' | 'backgroundScoring' | 'clock'>;
  getNotification: () => ServiceNotification;
};

/** Runs the foreground service while a watch or a button may score. Returns the function that stops it. */
export function startServiceController(options: ServiceControllerOptions): () => void {
  const { matchStore, pairedDevices } = options;
  const { appState, backgroundScoring, clock } = options.adapters;
  let isRunning = false;
  let cancelTimeout: CancelTimer | undefined;

  function getRemainingServiceMs(): number {
    const view = matchStore.getCurrentMatch();
    if (view === undefined || !view.isScoringDevice || pairedDevices.getState().length === 0) return 0;
    if (view.hasEnded && appState.getState().isInForeground) return 0;
    const timeoutMs = view.hasEnded ? REMATCH_TIMEOUT_MS : IDLE_TIMEOUT_MS;
    return view.lastUsedAtMs + timeoutMs - clock.getNowMs();
  }

  function stopService(): void {
    cancelTimeout?.();
    if (isRunning) backgroundScoring.stopService();
    isRunning = false;
  }

  function updateService(): void {
    const remainingMs = getRemainingServiceMs();
    if (remainingMs <= 0) return stopService();

    if (!isRunning && appState.getState().isInForeground) {
      backgroundScoring.startService(options.getNotification());
      isRunning = true;
    }
    cancelTimeout?.();
    cancelTimeout = clock.setTimer(updateService, remainingMs);
  }

  const unsubscribeFunctions = [
    matchStore.views.subscribe(updateService),
    pairedDevices.subscribe(updateService),
    appState.subscribe(updateService),
  ];
  updateService();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    stopService();
  };
}
