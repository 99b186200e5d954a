import { LIMITS, MatchSchema, type AppendEventsInput, type MatchEnding } from '@table-tennis/contract';
import type { MatchEvent } from '@table-tennis/scoring';
import * as v from 'valibot';
import { getErrorCode } from '../errors';
import { getCreateMatchInput } from './matchDraft';
import { applyServerEvents, applyServerMatch, type MatchRecord } from './matchRecord';
import type { UploadDependencies } from './syncDependencies';

export async function uploadCreation(
  { api, repository, clock }: UploadDependencies,
  record: MatchRecord,
): Promise<void> {
  const view = repository.views.getState().get(record.match.id);
  const isInProgress = view?.state.winningSide === null && !view.hasEnded;
  const match = v.parse(
    MatchSchema,
    await api.matches.create(getCreateMatchInput(record.match, isInProgress ? 'ifFree' : 'none', clock.getNowMs())),
  );

  // If the first response was lost, another device may have scored since. The next refresh fetches those events.
  repository.updateRecord(match.id, (current) =>
    match.lastSeq === 0 ? applyServerMatch(current, match) : { ...current, isCreationPending: false },
  );
}

export async function uploadEvents(dependencies: UploadDependencies, record: MatchRecord): Promise<void> {
  const { repository, refreshMatch, deviceId } = dependencies;
  const input = {
    matchId: record.match.id,
    expectedSeq: record.serverEvents.length,
    events: getNextBatch(record.pendingEvents),
  };
  const { lastSeq } = await sendAppend(dependencies, input);

  const areSeqValuesKnown = lastSeq === input.expectedSeq + input.events.length;
  if (areSeqValuesKnown) {
    repository.updateRecord(input.matchId, (current) =>
      applyServerEvents(current, input.expectedSeq, input.events, deviceId),
    );
  } else {
    await refreshMatch(input.matchId);
  }
}

/** A takeover must be the first event of its batch. */
function getNextBatch(pendingEvents: MatchEvent[]): MatchEvent[] {
  const batch = pendingEvents.slice(0, LIMITS.eventsPerAppend);
  const laterTakeoverIndex = batch.findIndex((event, index) => index > 0 && event.type === 'takeover');
  return laterTakeoverIndex === -1 ? batch : batch.slice(0, laterTakeoverIndex);
}

/** Uses the open socket if there is one, and HTTP if there is none or it does not respond. */
async function sendAppend(
  { api, realtime }: UploadDependencies,
  input: AppendEventsInput,
): Promise<{ lastSeq: number }> {
  if (realtime.status.getState().isConnected && input.events.length <= LIMITS.eventsPerSocketFrame) {
    try {
      return await realtime.appendEvents(input);
    } catch (error) {
      // Only the HTTP response to a rate-limited append has retryAfterSeconds.
      if (!['UNREACHABLE', 'TOO_MANY_REQUESTS'].includes(getErrorCode(error))) throw error;
    }
  }
  return api.matches.appendEvents(input);
}

export async function uploadEnding(
  { api, repository }: UploadDependencies,
  record: MatchRecord,
  ending: MatchEnding,
): Promise<void> {
  const match = v.parse(
    MatchSchema,
    await api.matches.finish({ matchId: record.match.id, expectedSeq: record.serverEvents.length, ...ending }),
  );
  repository.updateRecord(match.id, (current) => applyServerMatch(current, match));
}
