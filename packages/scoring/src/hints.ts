import type { AcceptedInputs, CountedPoint } from './acceptedInputs';
import { getGameWinner, getMatchWinner, isMidGameEndsChange } from './score';
import type { MatchHint, MatchSetup } from './types';

/** The length of a time-out, and of the interval between games. */
const BREAK_DURATION_MS = 60_000;
const SUSPECTED_DUPLICATE_WINDOW_MS = 3_000;

export function getHint(setup: MatchSetup, { points, timeOuts }: AcceptedInputs): MatchHint | null {
  const latestPoint = points[points.length - 1];
  const latestTimeOut = timeOuts[timeOuts.length - 1];

  if (latestTimeOut !== undefined && latestTimeOut.precedingPoint === latestPoint) {
    const { id, capturedAt, side } = latestTimeOut.event;
    return { type: 'timeOut', side, eventId: id, startedAt: capturedAt };
  }
  if (latestPoint === undefined || getMatchWinner(setup, latestPoint.gamesWonAfter) !== null) return null;

  const origin = { eventId: latestPoint.event.id, startedAt: latestPoint.event.capturedAt };
  if (getGameWinner(latestPoint.scoreAfter) !== null) return { type: 'interval', ...origin };
  if (isMidGameEndsChange(setup, latestPoint)) return { type: 'changeEnds', ...origin };
  return null;
}

/** Returns the countdown of a hint, clamped because the capturing device's clock may differ from `nowMs`. */
export function getRemainingBreakMs(hint: MatchHint, nowMs: number): number {
  const remainingMs = Date.parse(hint.startedAt) + BREAK_DURATION_MS - nowMs;
  return Math.min(Math.max(remainingMs, 0), BREAK_DURATION_MS);
}

export function findSuspectedDuplicateEventId(points: readonly CountedPoint[]): string | null {
  const latest = points[points.length - 1]?.event;
  const previous = points[points.length - 2]?.event;
  if (latest === undefined || previous === undefined) return null;

  const gapMs = Math.abs(Date.parse(latest.capturedAt) - Date.parse(previous.capturedAt));
  const isSuspected =
    latest.side === previous.side && latest.deviceId !== previous.deviceId && gapMs <= SUSPECTED_DUPLICATE_WINDOW_MS;
  return isSuspected ? latest.id : null;
}
