import {
  replayMatch,
  type EventOrigin,
  type MatchEvent,
  type MatchSetup,
  type MatchState,
  type Score,
  type ScoringInput,
} from '../src';

export const singlesSetup: MatchSetup = { type: 'singles', bestOf: 3, firstServingSide: 'A' };
export const doublesSetup: MatchSetup = { type: 'doubles', bestOf: 3, firstServingSide: 'A' };

/** Point notation: one letter per rally, naming the side that won it. */
export const GAME_TO_A = 'A'.repeat(11);
export const GAME_TO_B = 'B'.repeat(11);

export const DEFAULT_START_MS = Date.parse('2027-01-15T18:00:00Z');
const RALLY_DURATION_MS = 10_000;

let eventCount = 0;

/** Unless `origin` says otherwise, events are captured 10 s apart, so none is a double press. */
export function createEvent(
  input: ScoringInput | { type: 'takeover'; afterSeq: number },
  origin: Partial<EventOrigin> = {},
): MatchEvent {
  eventCount += 1;
  return {
    id: `event-${eventCount}`,
    sourceDevice: 'phone',
    deviceId: 'phone-1',
    capturedAt: new Date(DEFAULT_START_MS + eventCount * RALLY_DURATION_MS).toISOString(),
    ...origin,
    ...input,
  };
}

export function createTakeoverEvent(afterSeq: number, origin: Partial<EventOrigin> = {}): MatchEvent {
  return createEvent({ type: 'takeover', afterSeq }, origin);
}

/** Creates one point event for each letter of `points`, such as 'AABA'. */
export function createPointEvents(
  points: string,
  { startMs = DEFAULT_START_MS, deviceId = 'phone-1' } = {},
): MatchEvent[] {
  return Array.from(points, (letter, index) =>
    createEvent(
      { type: 'point', side: letter === 'A' ? 'A' : 'B' },
      { deviceId, capturedAt: new Date(startMs + index * RALLY_DURATION_MS).toISOString() },
    ),
  );
}

export function replayPoints(points: string, setup = singlesSetup): MatchState {
  return replayMatch(setup, createPointEvents(points));
}

/** Returns point notation that reaches `score` within one game. */
export function getPointsForScore({ a, b }: Score): string {
  const tiedPointCount = Math.min(a, b);
  return 'AB'.repeat(tiedPointCount) + 'A'.repeat(a - tiedPointCount) + 'B'.repeat(b - tiedPointCount);
}

/** Formats the next service as 'A1 to B2'. */
export function formatService({ servingPlayer, receivingPlayer }: MatchState): string {
  return `${servingPlayer.side}${servingPlayer.playerIndex + 1} to ${receivingPlayer.side}${receivingPlayer.playerIndex + 1}`;
}
