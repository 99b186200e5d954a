import type { MatchStore, MatchViews } from '@table-tennis/client';
import type { AppAdapters } from '../../adapters/appAdapters';

/** Keeps the system from suspending the app before a change is uploaded. Returns the function that stops it. */
export function startBackgroundUploads(
  matchStore: Pick<MatchStore, 'views' | 'uploadPendingMatches'>,
  { appState, backgroundScoring, network }: Pick<AppAdapters, 'appState' | 'backgroundScoring' | 'network'>,
): () => void {
  function updateUploadTask(views: MatchViews): void {
    const isUploaded = [...views.values()].every((view) => view.isUploaded);
    if (isUploaded) backgroundScoring.endUploadTask();
    else backgroundScoring.beginUploadTask();
  }

  // startServerSync does this too, but it does not run when a watch or a button starts the app without a screen.
  function uploadAfterReconnect({ isOnline }: { isOnline: boolean }): void {
    if (!isOnline || appState.getState().isInForeground) return;
    updateUploadTask(matchStore.views.getState());
    void matchStore.uploadPendingMatches();
  }

  const unsubscribeFunctions = [matchStore.views.subscribe(updateUploadTask), network.subscribe(uploadAfterReconnect)];
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    backgroundScoring.endUploadTask();
  };
}
