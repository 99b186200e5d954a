import {
  hasMatchEnded,
  MatchEventSchema,
  MatchSchema,
  type ChannelPayload,
  type MatchProgress,
} from '@table-tennis/contract';
import * as v from 'valibot';
import { coalesceCalls } from '../coalesceCalls';
import { isApiError } from '../errors';
import { findBackupSeq, requeueLostOperations, requeueWholeMatch, type MatchDownload } from './backupRecovery';
import {
  applyServerEvents,
  applyServerMatch,
  createMatchRecord,
  getScoringDeviceId,
  type MatchRecord,
} from './matchRecord';
import type { SyncDependencies } from './syncDependencies';

export type MatchDownloader = {
  /** Fetches the match and the events that this device lacks, and queues what the server has lost. */
  refreshMatch: (matchId: string) => Promise<void>;
  /** Keeps the match current through the socket until the returned function is called. */
  followMatch: (matchId: string) => () => void;
  isFollowed: (matchId: string) => boolean;
  stop: () => void;
};

/** Applies the server's changes. The open matches that this device scores are always followed, to detect a takeover. */
export function createMatchDownloader(dependencies: SyncDependencies, startUpload: () => void): MatchDownloader {
  const { api, realtime, repository, deviceId, userId } = dependencies;
  const followers = new Set<{ matchId: string }>();
  const unsubscribeByMatchId = new Map<string, () => void>();
  const refreshByMatchId = new Map<string, () => Promise<void>>();
  let isStopped = false;

  async function downloadMatch(matchId: string, knownRecord: MatchRecord | undefined): Promise<MatchDownload> {
    // A stored match that fails the schema would be unreadable at the next start, with its unsent points.
    const serverMatch = v.parse(MatchSchema, await api.matches.get({ matchId }));
    // After a takeover the whole log is fetched, so that findBackupSeq can compare it with the stored one.
    const hasSameScorer = knownRecord !== undefined && getScoringDeviceId(knownRecord) === serverMatch.scoringDeviceId;
    const afterSeq = hasSameScorer ? knownRecord.serverEvents.length : 0;
    if (serverMatch.lastSeq <= afterSeq) return { serverMatch, afterSeq, events: [] };

    // Fetched after the match, so that the events reach at least to serverMatch.lastSeq.
    const { events } = await api.matches.listEvents({ matchId, afterSeq });
    return { serverMatch, afterSeq, events: v.parse(v.array(MatchEventSchema), events) };
  }

  async function fetchMatch(matchId: string): Promise<void> {
    const knownRecord = repository.getRecord(matchId);
    if (knownRecord?.isCreationPending) return;
    const download = await downloadMatch(matchId, knownRecord);
    if (isStopped) return;

    const { serverMatch, afterSeq, events } = download;
    let record = repository.getRecord(matchId);
    if (record === undefined) {
      if (knownRecord === undefined) repository.saveRecord(createMatchRecord(serverMatch, events));
      return;
    }

    const backupSeq = knownRecord === undefined ? null : findBackupSeq(knownRecord, download);
    if (backupSeq !== null) record = requeueLostOperations(record, serverMatch, backupSeq, dependencies);
    repository.saveRecord(applyServerMatch(applyServerEvents(record, afterSeq, events, deviceId), serverMatch));
    if (backupSeq !== null) startUpload();
  }

  async function fetchOrRequeueMatch(matchId: string): Promise<void> {
    try {
      await fetchMatch(matchId);
    } catch (error) {
      const isCreator = userId !== null && repository.getRecord(matchId)?.match.creatorId === userId;
      if (!isCreator || !isApiError(error, ['NOT_FOUND'])) throw error;
      repository.updateRecord(matchId, requeueWholeMatch);
      startUpload();
    }
  }

  function refreshMatch(matchId: string): Promise<void> {
    const runRefresh = refreshByMatchId.get(matchId) ?? coalesceCalls(() => fetchOrRequeueMatch(matchId));
    refreshByMatchId.set(matchId, runRefresh);
    return runRefresh();
  }

  function requestRefresh(matchId: string): void {
    refreshMatch(matchId).catch(() => {
      // The next heartbeat or reconnect shows that the match is behind, and refreshes it again.
    });
  }

  function handlePayload(matchId: string, payload: ChannelPayload): void {
    const knownSeq = repository.getRecord(matchId)?.serverEvents.length;
    if (payload.type === 'matchEvents' && knownSeq !== undefined && payload.afterSeq <= knownSeq) {
      repository.updateRecord(matchId, (record) =>
        applyServerEvents(record, payload.afterSeq, payload.events, deviceId),
      );
    } else {
      requestRefresh(matchId);
    }
  }

  function handleMatchProgress({ matchId, lastSeq, hasEnded }: MatchProgress): void {
    const record = repository.getRecord(matchId);
    const isCurrent = record?.serverEvents.length === lastSeq && hasMatchEnded(record.match) === hasEnded;
    if (!isCurrent) requestRefresh(matchId);
  }

  function getMatchIdsToSubscribe(): Set<string> {
    const matchIds = new Set([...followers].map((follower) => follower.matchId));
    for (const [matchId, view] of repository.views.getState()) {
      if (repository.getRecord(matchId)?.isCreationPending) matchIds.delete(matchId);
      else if (view.isScoringDevice && !view.hasEnded) matchIds.add(matchId);
    }
    return matchIds;
  }

  function updateSubscriptions(): void {
    const matchIds = isStopped ? new Set<string>() : getMatchIdsToSubscribe();
    for (const [matchId, unsubscribe] of unsubscribeByMatchId) {
      if (matchIds.has(matchId)) continue;
      unsubscribe();
      unsubscribeByMatchId.delete(matchId);
      refreshByMatchId.delete(matchId);
    }
    for (const matchId of matchIds) {
      if (unsubscribeByMatchId.has(matchId)) continue;
      const unsubscribe = realtime.subscribe(`match:${matchId}`, {
        onSubscribed: () => requestRefresh(matchId),
        onRejected: () => requestRefresh(matchId),
        onPayload: (payload) => handlePayload(matchId, payload),
        onMatchProgress: handleMatchProgress,
      });
      unsubscribeByMatchId.set(matchId, unsubscribe);
    }
  }

  const stopObservingViews = repository.views.subscribe(updateSubscriptions);
  updateSubscriptions();

  return {
    refreshMatch,
    followMatch(matchId) {
      const follower = { matchId };
      followers.add(follower);
      updateSubscriptions();
      return () => {
        followers.delete(follower);
        updateSubscriptions();
      };
    },
    isFollowed: (matchId) => [...followers].some((follower) => follower.matchId === matchId),
    stop() {
      isStopped = true;
      stopObservingViews();
      updateSubscriptions();
    },
  };
}
