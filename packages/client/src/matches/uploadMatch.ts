import type { MatchEvent } from '@table-tennis/scoring';
import { isApiError } from '../errors';
import type { MatchRecord } from './matchRecord';
import { createEventOrigin } from './matchScoring';
import type { SyncDependencies, UploadDependencies } from './syncDependencies';
import { uploadCreation, uploadEnding, uploadEvents } from './uploadOperations';

/** Sends the pending operations of `matchId`. After a conflict, it refreshes the match and retries once. */
export async function uploadMatch(
  dependencies: UploadDependencies,
  matchId: string,
  isEndingDeferred: boolean,
): Promise<void> {
  try {
    await uploadOperations(dependencies, matchId, isEndingDeferred);
  } catch (error) {
    const isCreated = dependencies.repository.getRecord(matchId)?.isCreationPending === false;
    if (!isCreated || !isApiError(error, ['SEQ_CONFLICT', 'MATCH_ENDED', 'NOT_FOUND'])) throw error;
    // If another device took over or ended the match, the refresh moves the pending operations to ownVersion.
    // If the server was restored from a backup, the refresh adds the lost operations to the pending ones.
    await dependencies.refreshMatch(matchId);
    dependencies.repository.updateRecord(matchId, (record) => addTakeoverForOwnUser(record, dependencies));
    await uploadOperations(dependencies, matchId, isEndingDeferred);
  }
}

/** Sends the creation, then the events, then the ending. Inputs that are recorded meanwhile are included. */
async function uploadOperations(
  dependencies: UploadDependencies,
  matchId: string,
  isEndingDeferred: boolean,
): Promise<void> {
  const { repository } = dependencies;
  while (!repository.isClosed()) {
    const record = repository.getRecord(matchId);
    if (record === undefined) return;
    if (record.isCreationPending) await uploadCreation(dependencies, record);
    else if (record.pendingEvents.length > 0) await uploadEvents(dependencies, record);
    else if (record.pendingEnding !== null && !isEndingDeferred)
      await uploadEnding(dependencies, record, record.pendingEnding);
    else return;
  }
}

/**
 * The server authorizes an append by `scoringUserId`. If that is another user while `scoringDeviceId` is this device,
 * as after a change of account on one phone, `pendingEvents` must start with a takeover.
 */
function addTakeoverForOwnUser(record: MatchRecord, dependencies: SyncDependencies): MatchRecord {
  const { match, serverEvents, pendingEvents } = record;
  const hasOtherUser = match.scoringDeviceId === dependencies.deviceId && match.scoringUserId !== dependencies.userId;
  const lacksTakeover = pendingEvents.length > 0 && pendingEvents.every((event) => event.type !== 'takeover');
  if (!hasOtherUser || !lacksTakeover || record.isCreationPending) return record;

  const takeover: MatchEvent = { ...createEventOrigin(dependencies), type: 'takeover', afterSeq: serverEvents.length };
  return { ...record, pendingEvents: [takeover, ...pendingEvents] };
}
