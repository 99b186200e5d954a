// A server that was restored from a backup lacks operations that it once acknowledged. They are uploaded again with
// the same ids and in the same order, so every seq stays valid and several devices can upload them at once.
import { hasMatchEnded, type Match, type MatchEnding } from '@table-tennis/contract';
import { getOpposingSide, type MatchEvent } from '@table-tennis/scoring';
import { getScoringDeviceId, type MatchRecord } from './matchRecord';
import type { MatchView } from './matchView';
import type { MatchStoreOptions } from './syncDependencies';

type DeviceIdentity = Pick<MatchStoreOptions, 'deviceId' | 'userId'>;

/** `events` is the server's log after `afterSeq`. */
export type MatchDownload = { serverMatch: Match; afterSeq: number; events: MatchEvent[] };

/**
 * Returns the seq after which the server has lost operations of `record`, or null if it has lost none.
 * `record` must have been read before `serverMatch` was requested; otherwise the response may only be outdated.
 */
export function findBackupSeq(record: MatchRecord, { serverMatch, afterSeq, events }: MatchDownload): number | null {
  // If another device has scored since the restore, the server has other events at the lost seq values.
  const knownEvents = record.serverEvents.slice(afterSeq, afterSeq + events.length);
  const mismatchIndex = knownEvents.findIndex((event, index) => event.id !== events[index]?.id);
  if (mismatchIndex !== -1) return afterSeq + mismatchIndex;

  const hasLostEvents = serverMatch.lastSeq < record.serverEvents.length;
  const hasLostEnding = hasMatchEnded(record.match) && !hasMatchEnded(serverMatch);
  return hasLostEvents || hasLostEnding ? serverMatch.lastSeq : null;
}

/**
 * Moves the events after `backupSeq` back to `pendingEvents` if this is the scoring device of `record` or of
 * `serverMatch`. Any other device only truncates `serverEvents`.
 */
export function requeueLostOperations(
  record: MatchRecord,
  serverMatch: Match,
  backupSeq: number,
  { deviceId, userId }: DeviceIdentity,
): MatchRecord {
  const isUploader = [getScoringDeviceId(record), serverMatch.scoringDeviceId].includes(deviceId);
  if (isUploader) return requeueAfterSeq(record, backupSeq, userId);
  return { ...record, match: serverMatch, serverEvents: record.serverEvents.slice(0, backupSeq) };
}

/** For a match that the backup lacks altogether. Only its creator can create it again. */
export function requeueWholeMatch(record: MatchRecord): MatchRecord {
  return { ...requeueAfterSeq(record, 0, record.match.creatorId), isCreationPending: true };
}

function requeueAfterSeq(record: MatchRecord, afterSeq: number, userId: string | null): MatchRecord {
  const { match, serverEvents, pendingEvents, pendingEnding } = record;
  return {
    ...record,
    match: { ...match, status: 'live', outcome: null, winningSide: null, durationSeconds: null },
    serverEvents: serverEvents.slice(0, afterSeq),
    pendingEvents: [...serverEvents.slice(afterSeq), ...pendingEvents],
    pendingEnding: pendingEnding ?? getRepeatableEnding(match, userId),
  };
}

/** Null for a reversed result, which must not count again, and for an abandonment by a user other than `userId`. */
function getRepeatableEnding(match: Match, userId: string | null): MatchEnding | null {
  const { outcome, winningSide, isReversed, endedByUserId } = match;
  if (outcome === null || isReversed || (outcome === 'abandoned' && endedByUserId !== userId)) return null;
  if (outcome === 'retired' && winningSide !== null) return { outcome, retiringSide: getOpposingSide(winningSide) };
  return { outcome };
}

/** Returns those of `views` that the first page of the history lacks, except the ones that may be on a later page. */
export async function findViewsMissingFromHistory(
  api: MatchStoreOptions['api'],
  views: MatchView[],
): Promise<MatchView[]> {
  if (views.length === 0) return [];
  const { matches, nextCursor } = await api.matches.listHistory({});
  const listedMatchIds = new Set(matches.map((match) => match.id));
  const unlistedViews = views.filter((view) => !listedMatchIds.has(view.match.id));

  const cursorMatch = matches.find((match) => match.id === nextCursor);
  if (cursorMatch === undefined) return unlistedViews;
  return unlistedViews.filter((view) => view.match.createdAt >= cursorMatch.createdAt);
}
