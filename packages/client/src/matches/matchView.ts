import { getEndedMatchFields, hasMatchEnded, POINTS_TO_KEEP_QUOTA_CHARGE, type Match } from '@table-tennis/contract';
import { hasEverReachedPointCount, replayMatch, type MatchEvent, type MatchState } from '@table-tennis/scoring';
import { getOwnVersionEvents, getScoringDeviceId, hasPendingOperations, type MatchRecord } from './matchRecord';

/** A match as this device shows it: the server's data with the pending operations applied. */
export type MatchView = {
  match: Match;
  state: MatchState;
  events: MatchEvent[];
  isScoringDevice: boolean;
  /** Whether this device has taken over, but the server has not acknowledged that yet. */
  hasPendingTakeover: boolean;
  hasEnded: boolean;
  /** Whether the server has everything that this device recorded. */
  isUploaded: boolean;
  unsentPointCount: number;
  /** Whether the upload will use one of the creator's free matches. */
  hasPendingQuotaCharge: boolean;
  /** This device's score, if another device replaced it. The player decides what happens to it. */
  ownVersionState: MatchState | null;
  lastUsedAtMs: number;
};

export function createMatchView(record: MatchRecord, deviceId: string): MatchView {
  const events = [...record.serverEvents, ...record.pendingEvents];
  const state = replayMatch(record.match, events);
  const match = applyPendingOperations(record, state);
  return {
    match,
    state,
    events,
    isScoringDevice: getScoringDeviceId(record) === deviceId,
    hasPendingTakeover: record.pendingEvents[0]?.type === 'takeover',
    hasEnded: hasMatchEnded(match),
    isUploaded: !hasPendingOperations(record),
    unsentPointCount: countPoints(record.pendingEvents),
    hasPendingQuotaCharge: hasPendingQuotaCharge(record),
    ownVersionState: record.ownVersion && replayMatch(record.match, getOwnVersionEvents(record, record.ownVersion)),
    lastUsedAtMs: record.lastUsedAtMs,
  };
}

function applyPendingOperations({ match, pendingEnding }: MatchRecord, state: MatchState): Match {
  if (hasMatchEnded(match)) return match;
  const startedAt = match.startedAt ?? state.firstPointAt;
  const openMatch: Match = { ...match, games: state.games, startedAt, status: startedAt === null ? 'pending' : 'live' };
  if (pendingEnding === null) return openMatch;
  return { ...openMatch, ...getEndedMatchFields(pendingEnding, state) };
}

function hasPendingQuotaCharge({ match, serverEvents, pendingEvents, pendingEnding }: MatchRecord): boolean {
  if (countPoints(serverEvents) > 0) return false;
  if (pendingEnding?.outcome === 'abandoned')
    return hasEverReachedPointCount(match, pendingEvents, POINTS_TO_KEEP_QUOTA_CHARGE);
  return pendingEnding !== null || countPoints(pendingEvents) > 0;
}

function countPoints(events: MatchEvent[]): number {
  return events.filter((event) => event.type === 'point').length;
}
