import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAdapters } from '../../runtime/contexts';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useAdapters();
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useEffect(() => clock.setTimer(() => setNowMs(clock.getNowMs()), intervalMs), [clock, intervalMs, nowMs]);
  return nowMs;
}

/** Returns the start of the current day, and renders again when the app returns to the foreground on a later one. */
export function useTodayMs(): number {
  const { appState, clock } = useAdapters();
  return useSyncExternalStore(appState.subscribe, () => startOfDay(clock.getNowMs()).getTime());
}

/** False for the first `delayMs` after the component mounts. */
export function useHasDelayElapsed(delayMs: number): boolean {
  const { clock } = useAdapters();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => clock.setTimer(() => setHasElapsed(true), delayMs), [clock, delayMs]);
  return hasElapsed;
}
