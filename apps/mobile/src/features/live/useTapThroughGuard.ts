import { useRef } from 'react';
import { useAdapters } from '../../runtime/contexts';

const GUARD_DURATION_MS = 500;

type TapThroughGuard = { startGuard: () => void; isGuardActive: () => boolean };

/**
 * Buttons such as 'Undo last point' disappear when pressed and uncover another control, such as a score half.
 * The guard lets that control ignore the second tap of a double tap.
 */
export function useTapThroughGuard(): TapThroughGuard {
  const { clock } = useAdapters();
  const startedAtMs = useRef(-Infinity);
  return {
    startGuard: () => {
      startedAtMs.current = clock.getNowMs();
    },
    isGuardActive: () => Math.abs(clock.getNowMs() - startedAtMs.current) < GUARD_DURATION_MS,
  };
}
