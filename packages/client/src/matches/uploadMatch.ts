import type { MatchEvent } from '@table-tennis/scoring';
import { isApiError } from '../errors';
import type { MatchRecord } from './matchRecord';
import { createEventOrigin } from './matchScoring';
import type { SyncDependencies, UploadDependencies } from './syncDependencies';
import { uploadCreation, uploadEnding, uploadEvents } from './uploadOperations';

/** Sends the pending operations of one match. If the server's state is not the expected one, it fetches that and tries once more. */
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
    // After a takeover or an ending, this moves the pending operations to ownVersion. After a restore, it adds to them.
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
 * The server checks the scoring user, not the device. If it names this device with another user, as after a change
 * of account on one phone, the pending events need a takeover at the same score.
 */
function addTakeoverForOwnUser(record: MatchRecord, dependencies: SyncDependencies): MatchRecord {
  const { match, serverEvents, pendingEvents } = record;
  const hasOtherUser = match.scoringDeviceId === dependencies.deviceId && match.scoringUserId !== dependencies.userId;
  const lacksTakeover = pendingEvents.length > 0 && pendingEvents.every((event) => event.type !== 'takeover');
  if (!hasOtherUser || !lacksTakeover || record.isCreationPending) return record;

  const takeover: MatchEvent = { ...createEventOrigin(dependencies), type: 'takeover', afterSeq: serverEvents.length };
  return { ...record, pendingEvents: [takeover, ...pendingEvents] };
}
