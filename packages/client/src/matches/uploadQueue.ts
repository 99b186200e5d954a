import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { getRetryDelayMs } from '../backoff';
import type { CancelTimer } from '../clock';
import { coalesceCalls } from '../coalesceCalls';
import { getErrorCode, type RequestErrorCode } from '../errors';
import type { ReadonlyStore } from '../readonlyStore';
import { hasPendingOperations, truncateServerEvents, type MatchRecord } from './matchRecord';
import { uploadNextOperation, type UploadDependencies } from './uploadOperations';

export type UploadErrors = ReadonlyMap<string, RequestErrorCode>;

export type UploadQueue = {
  /** The error of each match whose latest upload failed, by match id. */
  errors: ReadonlyStore<UploadErrors>;
  /** Tries every match that has pending operations. It never rejects; failures are retried with backoff, without limit. */
  uploadPending: () => Promise<void>;
  stop: () => void;
};

export function createUploadQueue(dependencies: UploadDependencies): UploadQueue {
  const { repository, clock, refreshMatch, deviceId, userId } = dependencies;
  const errors = createStore<UploadErrors>(() => new Map());
  const uploadPending = coalesceCalls(uploadAllMatches);
  let cancelRetry: CancelTimer | undefined;
  let failedRunCount = 0;
  let isStopped = false;

  function findPendingRecord(matchId: string): MatchRecord | null {
    const record = repository.getRecord(matchId);
    return !isStopped && record !== undefined && hasPendingOperations(record) ? record : null;
  }

  /** Handles a server that was restored from a backup older than the match. Only the creator can create it again. */
  function requeueWholeMatch(record: MatchRecord): MatchRecord {
    if (record.isCreationPending || userId === null || record.match.creatorId !== userId) return record;
    return { ...truncateServerEvents(record, 0, deviceId), isCreationPending: true };
  }

  async function uploadMatch(matchId: string, isEndingDeferred: boolean): Promise<void> {
    for (let record = findPendingRecord(matchId); record !== null; record = findPendingRecord(matchId)) {
      const isEndingNext = !record.isCreationPending && record.pendingEvents.length === 0;
      if (isEndingNext && isEndingDeferred) return;
      try {
        await uploadNextOperation(dependencies, record);
      } catch (error) {
        const code = getErrorCode(error);
        if (code === 'NOT_FOUND') repository.updateRecord(matchId, requeueWholeMatch);
        if (code !== 'SEQ_CONFLICT' && code !== 'MATCH_ENDED') throw error;
        // The server's log shows who took over or ended the match, which moves the pending operations to ownVersion.
        await refreshMatch(matchId);
        if (findPendingRecord(matchId) !== null) throw error;
      }
    }
  }

  /** Oldest first; matches that the server rejected last time go last. */
  function getPendingMatchIds(): string[] {
    const matchIds = [...repository.views.getState().values()]
      .filter((view) => !view.isUploaded)
      .sort((first, second) => Date.parse(first.match.createdAt) - Date.parse(second.match.createdAt))
      .map((view) => view.match.id);
    const wasRejected = (matchId: string): boolean =>
      (errors.getState().get(matchId) ?? 'UNREACHABLE') !== 'UNREACHABLE';
    return [...matchIds.filter((matchId) => !wasRejected(matchId)), ...matchIds.filter(wasRejected)];
  }

  async function uploadAllMatches(): Promise<void> {
    cancelRetry?.();
    const newErrors = new Map<string, RequestErrorCode>();
    // Ratings apply in the order of play, so an ending waits for an earlier one that the network lost.
    let hasLostEnding = false;
    for (const matchId of getPendingMatchIds()) {
      try {
        await uploadMatch(matchId, hasLostEnding);
      } catch (error) {
        const code = getErrorCode(error);
        newErrors.set(matchId, code);
        const isNetworkError = code === 'UNREACHABLE' && !v.isValiError(error);
        if (isNetworkError && repository.getRecord(matchId)?.pendingEnding) hasLostEnding = true;
      }
    }

    if (newErrors.size > 0 || errors.getState().size > 0) errors.setState(newErrors, true);
    failedRunCount = newErrors.size > 0 ? failedRunCount + 1 : 0;
    if (failedRunCount > 0 && !isStopped)
      cancelRetry = clock.setTimer(() => void uploadPending(), getRetryDelayMs(failedRunCount));
  }

  return {
    errors,
    uploadPending,
    stop() {
      isStopped = true;
      cancelRetry?.();
    },
  };
}
