import type { Clock } from '@table-tennis/client';

// A smaller difference may be latency, and correcting it would make countdowns jump.
const MIN_CORRECTION_MS = 2_000;

export type ServerClock = Clock & { synchronizeWith: (serverTime: string) => void };

export function createServerClock(deviceClock: Clock): ServerClock {
  let offsetMs = 0;
  return {
    setTimer: deviceClock.setTimer,
    getNowMs: () => deviceClock.getNowMs() + offsetMs,
    synchronizeWith(serverTime) {
      const measuredOffsetMs = Date.parse(serverTime) - deviceClock.getNowMs();
      if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_CORRECTION_MS) offsetMs = measuredOffsetMs;
    },
  };
}
