import { useEffect, useState } from 'react';
import { useAdapters } from '../../runtime/contexts';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useAdapters();
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useEffect(() => clock.setTimer(() => setNowMs(clock.getNowMs()), intervalMs), [clock, intervalMs, nowMs]);
  return nowMs;
}

/** False for the first `delayMs` after the component mounts. */
export function useHasDelayElapsed(delayMs: number): boolean {
  const { clock } = useAdapters();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => clock.setTimer(() => setHasElapsed(true), delayMs), [clock, delayMs]);
  return hasElapsed;
}
