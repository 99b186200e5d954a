import {
  getEndedMatchFields,
  hasMatchEnded,
  MatchEndingSchema,
  MatchEventSchema,
  MatchSchema,
  type Match,
} from '@table-tennis/contract';
import { replayMatch, type MatchEvent } from '@table-tennis/scoring';
import * as v from 'valibot';
import type { StoredFormat } from '../storage';

/** What this device had scored when another device took over or ended the match. */
const OwnVersionSchema = v.object({
  afterSeq: v.number(),
  unsentEvents: v.array(MatchEventSchema),
  ending: v.nullable(MatchEndingSchema),
});
export type OwnVersion = v.InferOutput<typeof OwnVersionSchema>;

const MatchRecordSchema = v.object({
  /** The server's latest copy, or the local one until the creation is uploaded. */
  match: MatchSchema,
  isCreationPending: v.boolean(),
  /** A prefix of the server's log. */
  serverEvents: v.array(MatchEventSchema),
  pendingEvents: v.array(MatchEventSchema),
  pendingEnding: v.nullable(MatchEndingSchema),
  ownVersion: v.nullable(OwnVersionSchema),
  /** When this device last created, opened or scored the match; 0 if it only showed it. */
  lastUsedAtMs: v.number(),
});
export type MatchRecord = v.InferOutput<typeof MatchRecordSchema>;

export const matchRecordFormat: StoredFormat<MatchRecord> = { schema: MatchRecordSchema, migrations: [] };

export function createMatchRecord(match: Match, serverEvents: MatchEvent[]): MatchRecord {
  return {
    match,
    isCreationPending: false,
    serverEvents,
    pendingEvents: [],
    pendingEnding: null,
    ownVersion: null,
    lastUsedAtMs: 0,
  };
}

export function hasPendingOperations(record: MatchRecord): boolean {
  return record.isCreationPending || record.pendingEvents.length > 0 || record.pendingEnding !== null;
}

export function getScoringDeviceId({ match, serverEvents, pendingEvents }: MatchRecord): string {
  let { scoringDeviceId } = match;
  for (const event of [...serverEvents, ...pendingEvents]) {
    if (event.type === 'takeover') scoringDeviceId = event.deviceId;
  }
  return scoringDeviceId;
}

export function getOwnVersionEvents(record: MatchRecord, ownVersion: OwnVersion): MatchEvent[] {
  return [...record.serverEvents.slice(0, ownVersion.afterSeq), ...ownVersion.unsentEvents];
}

/** Adds the server's events that follow `afterSeq`. Known events are skipped; after a gap, nothing is added. */
export function applyServerEvents(
  record: MatchRecord,
  afterSeq: number,
  events: MatchEvent[],
  deviceId: string,
): MatchRecord {
  const knownEventCount = record.serverEvents.length - afterSeq;
  if (knownEventCount < 0 || knownEventCount >= events.length) return record;

  let updatedRecord = { ...record, serverEvents: [...record.serverEvents] };
  for (const event of events.slice(knownEventCount)) {
    const { pendingEvents } = updatedRecord;
    if (pendingEvents[0]?.id === event.id) updatedRecord.pendingEvents = pendingEvents.slice(1);
    else if (supersedesOwnScoring(updatedRecord, event, deviceId)) updatedRecord = moveToOwnVersion(updatedRecord);
    updatedRecord.serverEvents.push(event);
  }
  return updatedRecord;
}

function supersedesOwnScoring(record: MatchRecord, foreignEvent: MatchEvent, deviceId: string): boolean {
  // The pending takeover will get a higher seq, so it supersedes foreignEvent.
  if (record.pendingEvents[0]?.type === 'takeover') return false;
  if (hasPendingOperations(record)) return true;
  return (
    foreignEvent.type === 'takeover' &&
    foreignEvent.afterSeq !== record.serverEvents.length &&
    getScoringDeviceId(record) === deviceId
  );
}

function moveToOwnVersion(record: MatchRecord): MatchRecord {
  const [firstEvent, ...laterEvents] = record.pendingEvents;
  const base =
    firstEvent?.type === 'takeover'
      ? { afterSeq: firstEvent.afterSeq, unsentEvents: laterEvents }
      : { afterSeq: record.serverEvents.length, unsentEvents: record.pendingEvents };
  return { ...record, pendingEvents: [], pendingEnding: null, ownVersion: { ...base, ending: record.pendingEnding } };
}

/** Replaces `record.match` with the server's `match`. Apply the server's events up to `match.lastSeq` first. */
export function applyServerMatch(record: MatchRecord, match: Match): MatchRecord {
  const isOutdated = hasMatchEnded(record.match) && !hasMatchEnded(match);
  if (isOutdated) return record;

  const updatedRecord = { ...record, match, isCreationPending: false };
  if (!hasMatchEnded(match)) return updatedRecord;
  return differsFromEndedMatch(updatedRecord)
    ? moveToOwnVersion(updatedRecord)
    : { ...updatedRecord, pendingEvents: [], pendingEnding: null };
}

function differsFromEndedMatch({ match, serverEvents, pendingEvents, pendingEnding }: MatchRecord): boolean {
  if (pendingEvents.some((event) => event.type !== 'takeover' || event.afterSeq !== serverEvents.length)) return true;
  if (pendingEnding === null) return false;
  const { outcome, winningSide } = getEndedMatchFields(pendingEnding, replayMatch(match, serverEvents));
  return outcome !== match.outcome || winningSide !== match.winningSide;
}
