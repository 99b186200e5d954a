import type { Clock, KeyValueStorage, MatchDraft } from '../src';

const DEFAULT_START_MS = Date.parse('2027-01-15T20:00:00Z');

/** By default, a rated best-of-3 singles match in which side A serves first. */
export function buildMatchDraft(fields: Pick<MatchDraft, 'sideA' | 'sideB'> & Partial<MatchDraft>): MatchDraft {
  return {
    type: 'singles',
    bestOf: 3,
    firstServingSide: 'A',
    rated: true,
    table: null,
    conversationId: null,
    ...fields,
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
    getAllKeys: () => [...items.keys()],
  };
}

export type ManualClock = Clock & { advanceBy: (durationMs: number) => void };

/** A clock whose time and timers move only in `advanceBy`. */
export function createManualClock(startMs = DEFAULT_START_MS): ManualClock {
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();
  let nowMs = startMs;

  function findNextTimer(endMs: number) {
    return [...timers]
      .filter((timer) => timer.dueAtMs <= endMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  return {
    getNowMs: () => nowMs,
    setTimer(callback, delayMs) {
      const timer = { dueAtMs: nowMs + Math.ceil(delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceBy(durationMs) {
      const endMs = nowMs + durationMs;
      for (let timer = findNextTimer(endMs); timer !== undefined; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        nowMs = timer.dueAtMs;
        timer.callback();
      }
      nowMs = endMs;
    },
  };
}
