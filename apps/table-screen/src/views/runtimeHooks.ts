import type { MatchView, MatchViews } from '@table-tennis/client';
import type { Side } from '@table-tennis/scoring';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { ScreenRuntime } from '../runtime/screenRuntime';

const CLOCK_TICK_MS = 500;

export const RuntimeContext = createContext<ScreenRuntime | null>(null);

export function useRuntime(): ScreenRuntime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime must be called inside RuntimeContext');
  return runtime;
}

export function useIsConnected(): boolean {
  const { socketStatus, contentState } = useRuntime();
  const { isConnected } = useStore(socketStatus);
  const { failedRefreshCount } = useStore(contentState);
  return isConnected && failedRefreshCount === 0;
}

/** Returns undefined for a board without a match. An abandoned match has no result to show. */
export function findShownMatch(views: MatchViews, matchId: string | null): MatchView | undefined {
  const view = matchId === null ? undefined : views.get(matchId);
  return view?.match.status === 'abandoned' ? undefined : view;
}

/** Covers a retirement, and a complete match that is not confirmed yet. */
export function getWinningSide({ match, state }: MatchView): Side | null {
  return match.winningSide ?? state.winningSide;
}

export function useMatchView(matchId: string | null): MatchView | undefined {
  return useStore(useRuntime().matchStore.views, (views) => findShownMatch(views, matchId));
}

/** Returns the server's time, and renders again twice a second. */
export function useNowMs(): number {
  const { clock } = useRuntime();
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useEffect(() => clock.setTimer(() => setNowMs(clock.getNowMs()), CLOCK_TICK_MS), [clock, nowMs]);
  return nowMs;
}
