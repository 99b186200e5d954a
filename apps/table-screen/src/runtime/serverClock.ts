import type { Clock } from '@table-tennis/client';

// Each correction makes countdowns jump and distorts the interval between two taps, which decides a double press.
const MIN_CORRECTION_MS = 2_000;

export type ServerClock = Clock & {
  /** `roundTripMs` is the duration of the request that returned `serverTime`. */
  synchronizeWith: (serverTime: string, roundTripMs: number) => void;
};

export function createServerClock(deviceClock: Clock): ServerClock {
  let offsetMs = 0;
  return {
    setTimer: deviceClock.setTimer,
    getNowMs: () => deviceClock.getNowMs() + offsetMs,
    synchronizeWith(serverTime, roundTripMs) {
      const measuredOffsetMs = Date.parse(serverTime) - deviceClock.getNowMs();
      if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_CORRECTION_MS + roundTripMs) offsetMs = measuredOffsetMs;
    },
  };
}
