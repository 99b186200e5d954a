// A server that was restored from a backup lacks operations that it once acknowledged. They are uploaded again with
// the same ids and in the same order, so every seq stays valid and several devices can upload them at once.
import { hasMatchEnded, type Match, type MatchEnding } from '@table-tennis/contract';
import { getOpposingSide } from '@table-tennis/scoring';
import { getScoringDeviceId, type MatchRecord } from './matchRecord';
import type { MatchView } from './matchView';
import type { MatchStoreOptions } from './syncDependencies';

type DeviceIdentity = Pick<MatchStoreOptions, 'deviceId' | 'userId'>;

/** `record` must have been read before `serverMatch` was requested; otherwise the response may only be outdated. */
export function hasServerLostOperations(record: MatchRecord, serverMatch: Match): boolean {
  return (
    serverMatch.lastSeq < record.serverEvents.length || (hasMatchEnded(record.match) && !hasMatchEnded(serverMatch))
  );
}

/** The last scoring device and the one that the backup names upload the rest again. Other devices only truncate their log. */
export function requeueLostOperations(
  record: MatchRecord,
  serverMatch: Match,
  { deviceId, userId }: DeviceIdentity,
): MatchRecord {
  const isUploader = [getScoringDeviceId(record), serverMatch.scoringDeviceId].includes(deviceId);
  if (isUploader) return requeueAfterSeq(record, serverMatch.lastSeq, userId);
  return { ...record, match: serverMatch, serverEvents: record.serverEvents.slice(0, serverMatch.lastSeq) };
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

/** Null for a disputed result, which must not count again, and for an abandonment that would get `userId`'s name. */
function getRepeatableEnding(match: Match, userId: string | null): MatchEnding | null {
  const { outcome, winningSide, isReversed, endedByUserId } = match;
  if (outcome === null || isReversed || (outcome === 'abandoned' && endedByUserId !== userId)) return null;
  if (outcome === 'retired' && winningSide !== null) return { outcome, retiringSide: getOpposingSide(winningSide) };
  return { outcome };
}

/** Returns those of `views` that belong on the first page of the user's history by date, but are not on it. */
export async function findViewsMissingFromHistory(
  api: MatchStoreOptions['api'],
  views: MatchView[],
): Promise<MatchView[]> {
  if (views.length === 0) return [];
  const { matches, nextCursor } = await api.matches.listHistory({});
  const pageStartAt = matches.find((match) => match.id === nextCursor)?.createdAt ?? '';
  return views.filter(({ match }) => match.createdAt >= pageStartAt && !matches.some(({ id }) => id === match.id));
}
