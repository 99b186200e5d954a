import type { Clock } from '@table-tennis/client';
import { useState } from 'react';
import { useAdapters } from '../../runtime/contexts';

export const GUARD_DURATION_MS = 500;

type TapThroughGuard = { startGuard: () => void; isGuardActive: () => boolean };

/**
 * Buttons such as 'Undo last point' disappear when pressed and uncover another control, such as a score half.
 * The guard lets that control ignore the second tap of a double tap.
 */
export function useTapThroughGuard(): TapThroughGuard {
  const { clock } = useAdapters();
  const [guard] = useState(() => createTapThroughGuard(clock));
  return guard;
}

function createTapThroughGuard(clock: Clock): TapThroughGuard {
  let startedAtMs = -Infinity;
  return {
    startGuard() {
      startedAtMs = clock.getNowMs();
    },
    isGuardActive: () => Math.abs(clock.getNowMs() - startedAtMs) < GUARD_DURATION_MS,
  };
}
