import type { MatchEvent } from './types';

/**
 * Returns the events that the end of the log builds on, without the takeovers themselves.
 * A takeover supersedes every event between its `afterSeq` and itself.
 */
export function getEffectiveEvents(events: readonly MatchEvent[]): MatchEvent[] {
  const effectiveEvents: MatchEvent[] = [];
  let seq = events.length;
  for (let event = events[seq - 1]; event !== undefined; event = events[seq - 1]) {
    if (event.type === 'takeover') {
      const isEarlierSeq = Number.isInteger(event.afterSeq) && event.afterSeq >= 0 && event.afterSeq < seq;
      seq = isEarlierSeq ? event.afterSeq : seq - 1;
    } else {
      effectiveEvents.push(event);
      seq -= 1;
    }
  }
  return effectiveEvents.reverse();
}
