import type { MatchView } from '@table-tennis/client';
import { getEffectiveEvents } from '@table-tennis/scoring';

const INITIAL_REVISION = 'initial';

/** The id of the latest event. An event count would not do, because a takeover can replace the end of the log. */
export function getRevision(view: MatchView): string {
  return getEffectiveEvents(view.events).at(-1)?.id ?? INITIAL_REVISION;
}

export function hasOtherDeviceScoredSince(view: MatchView, revision: string, watchId: string): boolean {
  const events = getEffectiveEvents(view.events);
  const revisionIndex = events.findIndex((event) => event.id === revision);
  const wasReplacedByTakeover = revisionIndex === -1 && revision !== INITIAL_REVISION;
  if (wasReplacedByTakeover) return true;

  return events
    .slice(revisionIndex + 1)
    .some((event) => (event.type === 'point' || event.type === 'undo') && event.deviceId !== watchId);
}
