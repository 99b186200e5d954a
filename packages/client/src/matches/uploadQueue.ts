import { createStore } from 'zustand/vanilla';
import { getRetryDelayMs } from '../backoff';
import type { CancelTimer } from '../clock';
import { coalesceCalls } from '../coalesceCalls';
import type { ReadonlyStore } from '../readonlyStore';
import type { MatchRecord } from './matchRecord';
import type { UploadDependencies } from './syncDependencies';
import {
  createUploadFailure,
  getRemainingRetryAfterMs,
  type UploadErrorCode,
  type UploadFailure,
} from './uploadFailure';
import { uploadMatch } from './uploadMatch';

export type UploadErrors = ReadonlyMap<string, UploadErrorCode>;

/** Neither upload function rejects. Failures other than 'REJECTED' are retried with backoff, without limit. */
export type UploadQueue = {
  /** The error of each match whose latest upload failed, by match id. */
  errors: ReadonlyStore<UploadErrors>;
  /** Tries every match that has pending operations. */
  uploadPendingMatches: () => Promise<void>;
  /** Like `uploadPendingMatches`, but skips a rejected match that has not changed since. */
  uploadRetryableMatches: () => Promise<void>;
  stop: () => void;
};

/** `record` is the match as it was after the attempt. */
type FailedAttempt = UploadFailure & { record: MatchRecord };

export function createUploadQueue(dependencies: UploadDependencies): UploadQueue {
  const { repository, clock } = dependencies;
  const errors = createStore<UploadErrors>(() => new Map());
  const uploadRetryableMatches = coalesceCalls(uploadAllMatches);
  let failures = new Map<string, FailedAttempt>();
  let shouldRetryRejected = false;
  let cancelRetry: CancelTimer | undefined;
  let failedRunCount = 0;

  /** Oldest first. A match whose latest failure was not an outage comes last, so that it cannot delay the others. */
  function getPendingMatchIds(): string[] {
    const matchIds = [...repository.views.getState().values()]
      .filter((view) => !view.isUploaded)
      .sort((first, second) => Date.parse(first.match.createdAt) - Date.parse(second.match.createdAt))
      .map((view) => view.match.id);
    const failedMatchIds = matchIds.filter((matchId) => failures.get(matchId)?.isOutage === false);
    const otherMatchIds = matchIds.filter((matchId) => !failedMatchIds.includes(matchId));
    return [...otherMatchIds, ...failedMatchIds];
  }

  function isRetryAllowed(matchId: string, failure: FailedAttempt): boolean {
    if (failure.code === 'REJECTED') return failure.record !== repository.getRecord(matchId);
    return getRemainingRetryAfterMs(failure, clock.getNowMs()) === 0;
  }

  /** Returns null after a success, and the previous failure if the match must not be tried yet. */
  async function attemptUpload(matchId: string, isEndingDeferred: boolean): Promise<FailedAttempt | null> {
    const previousFailure = failures.get(matchId);
    if (previousFailure !== undefined && !isRetryAllowed(matchId, previousFailure)) return previousFailure;
    try {
      await uploadMatch(dependencies, matchId, isEndingDeferred);
      return null;
    } catch (error) {
      const record = repository.getRecord(matchId);
      return record === undefined ? null : { ...createUploadFailure(error, clock.getNowMs()), record };
    }
  }

  async function uploadAllMatches(): Promise<void> {
    cancelRetry?.();
    if (shouldRetryRejected) failures = new Map([...failures].filter(([, { code }]) => code !== 'REJECTED'));
    shouldRetryRejected = false;

    const newFailures = new Map<string, FailedAttempt>();
    // Ratings apply in the order of play, so an ending waits for an earlier one that an outage delayed.
    let hasDelayedEnding = false;
    for (const matchId of getPendingMatchIds()) {
      const failure = await attemptUpload(matchId, hasDelayedEnding);
      if (failure === null) continue;
      newFailures.set(matchId, failure);
      if (failure.isOutage && failure.record.pendingEnding !== null) hasDelayedEnding = true;
    }

    failures = newFailures;
    if (failures.size > 0 || errors.getState().size > 0)
      errors.setState(new Map([...failures].map(([matchId, { code }]) => [matchId, code])), true);
    scheduleRetry();
  }

  function scheduleRetry(): void {
    const retryableFailures = [...failures.values()].filter((failure) => failure.code !== 'REJECTED');
    failedRunCount = retryableFailures.length > 0 ? failedRunCount + 1 : 0;
    if (failedRunCount === 0 || repository.isClosed()) return;

    const retryAfterMs = Math.min(
      ...retryableFailures.map((failure) => getRemainingRetryAfterMs(failure, clock.getNowMs())),
    );
    cancelRetry = clock.setTimer(
      () => void uploadRetryableMatches(),
      Math.max(getRetryDelayMs(failedRunCount), retryAfterMs),
    );
  }

  return {
    errors,
    uploadRetryableMatches,
    uploadPendingMatches() {
      shouldRetryRejected = true;
      return uploadRetryableMatches();
    },
    stop: () => cancelRetry?.(),
  };
}
