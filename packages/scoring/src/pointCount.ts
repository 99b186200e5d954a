import { collectAcceptedInputs } from './acceptedInputs';
import type { MatchEvent, MatchSetup } from './types';

/** Whether the match showed `pointCount` points at any seq, even if they were undone or superseded later. */
export function hasEverReachedPointCount(
  setup: MatchSetup,
  events: readonly MatchEvent[],
  pointCount: number,
): boolean {
  return events.some((event, index) => {
    const isEndOfPointSequence = event.type === 'point' && events[index + 1]?.type !== 'point';
    return isEndOfPointSequence && collectAcceptedInputs(setup, events.slice(0, index + 1)).points.length >= pointCount;
  });
}
