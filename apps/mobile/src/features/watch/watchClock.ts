import type { Clock } from '@table-tennis/client';
import type { WatchMessage } from './protocol';

/**
 * Returns a function that estimates the time on the watch's clock when a message arrives, or null if that is unknown.
 * It adds the message's time in transit to `sentAtMs`. The clocks may differ, so the fastest message so far defines zero.
 */
export function createWatchTimeEstimator(clock: Pick<Clock, 'getNowMs'>): (message: WatchMessage) => number | null {
  const offsetMsByWatchId = new Map<string, number>();

  return ({ watchId, sentAtMs }) => {
    if (sentAtMs === null) return null;
    const nowMs = clock.getNowMs();
    const offsetMs = Math.min(nowMs - sentAtMs, offsetMsByWatchId.get(watchId) ?? Infinity);
    offsetMsByWatchId.set(watchId, offsetMs);
    return nowMs - offsetMs;
  };
}
