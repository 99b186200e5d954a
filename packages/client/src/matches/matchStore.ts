import type { ReadonlyStore } from '../readonlyStore';
import { findViewsMissingFromHistory } from './backupRecovery';
import { createMatchCreation, type MatchCreation } from './matchCreation';
import { createMatchDownloader, type MatchDownloader } from './matchDownloader';
import { createMatchRepository, type MatchViews } from './matchRepository';
import { createMatchScoring, type MatchScoring } from './matchScoring';
import type { MatchView } from './matchView';
import type { MatchStoreOptions } from './syncDependencies';
import { createUploadQueue, type UploadErrors, type UploadQueue } from './uploadQueue';

const MAX_CACHED_MATCH_COUNT = 10;
// Prevents an accidental button press from adding a point to an old unfinished match.
const CURRENT_MATCH_TIMEOUT_MS = 2 * 60 * 60 * 1_000;

export type MatchStore = MatchCreation &
  MatchScoring &
  Pick<MatchDownloader, 'refreshMatch' | 'followMatch'> &
  Pick<UploadQueue, 'uploadPendingMatches'> & {
    views: ReadonlyStore<MatchViews>;
    uploadErrors: ReadonlyStore<UploadErrors>;
    getMatch: (matchId: string) => MatchView | undefined;
    /** The match that watch and button input goes to: the one last used here, within two hours. It may have ended. */
    getCurrentMatch: () => MatchView | undefined;
    /** A match that this device only shows does not replace one that it is scoring. */
    setCurrentMatch: (matchId: string) => void;
    /** Removes this device's copy of a match, unless the server lacks part of it. */
    removeUploadedMatch: (matchId: string) => void;
    /** Removes this device's copy of a match with its pending operations, for a match whose upload was rejected. */
    discardMatch: (matchId: string) => void;
    stop: () => void;
  };

function isBeingScored(view: MatchView | undefined): boolean {
  return view !== undefined && view.isScoringDevice && !view.hasEnded;
}

/** Keeps matches on the device and in sync with the server. Every change works offline. */
export function createMatchStore(options: MatchStoreOptions): MatchStore {
  const { api, clock, realtime, userId } = options;
  const repository = createMatchRepository(options.storage, options.deviceId);
  const dependencies = { ...options, repository };
  const downloader = createMatchDownloader(dependencies, startUpload);
  const uploadQueue = createUploadQueue({ ...dependencies, refreshMatch: downloader.refreshMatch });

  function startUpload(): void {
    void uploadQueue.uploadRetryableMatches();
  }

  function listViewsByRecency(): MatchView[] {
    return [...repository.views.getState().values()]
      .reverse()
      .sort((first, second) => second.lastUsedAtMs - first.lastUsedAtMs);
  }

  function getCurrentMatch(): MatchView | undefined {
    const [view] = listViewsByRecency();
    return view !== undefined && clock.getNowMs() - view.lastUsedAtMs < CURRENT_MATCH_TIMEOUT_MS ? view : undefined;
  }

  /** The matches that the server has acknowledged in full and that no subscription keeps current. */
  function listCachedViews(): MatchView[] {
    return listViewsByRecency().filter((view) => {
      const mustStayStored = !view.isUploaded || view.ownVersionState !== null || isBeingScored(view);
      return !mustStayStored && !downloader.isFollowed(view.match.id);
    });
  }

  function evictCachedMatches(): void {
    for (const view of listCachedViews().slice(MAX_CACHED_MATCH_COUNT)) repository.removeRecord(view.match.id);
  }

  /** Finds the cached matches that a restored server has lost. Their refresh queues them again. */
  async function verifyCachedMatches(): Promise<void> {
    if (userId === null) return;
    const missingViews = await findViewsMissingFromHistory(api, listCachedViews());
    // Oldest first and one at a time, so that ratings apply in the order of play. One failure does not skip the rest.
    for (const { match } of missingViews.reverse()) await downloader.refreshMatch(match.id).catch(() => undefined);
  }

  const stopObservingConnection = realtime.status.subscribe(({ isConnected }) => {
    if (!isConnected) return;
    startUpload();
    verifyCachedMatches().catch(() => {
      // The next reconnect verifies them again.
    });
  });
  evictCachedMatches();

  return {
    ...createMatchCreation(dependencies, startUpload),
    ...createMatchScoring(dependencies, startUpload),
    views: repository.views,
    uploadErrors: uploadQueue.errors,
    uploadPendingMatches: uploadQueue.uploadPendingMatches,
    refreshMatch: downloader.refreshMatch,
    followMatch(matchId) {
      const stopFollowing = downloader.followMatch(matchId);
      evictCachedMatches();
      return stopFollowing;
    },
    getMatch: (matchId) => repository.views.getState().get(matchId),
    getCurrentMatch,
    setCurrentMatch(matchId) {
      if (isBeingScored(getCurrentMatch()) && !isBeingScored(repository.views.getState().get(matchId))) return;
      repository.updateRecord(matchId, (record) => ({ ...record, lastUsedAtMs: clock.getNowMs() }));
    },
    removeUploadedMatch(matchId) {
      if (repository.views.getState().get(matchId)?.isUploaded) repository.removeRecord(matchId);
    },
    discardMatch: repository.removeRecord,
    stop() {
      stopObservingConnection();
      uploadQueue.stop();
      downloader.stop();
      repository.close();
    },
  };
}
