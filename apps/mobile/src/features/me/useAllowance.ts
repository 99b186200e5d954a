import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { useNowMs } from '../common/time';
import { calculateAllowance, countUnchargedMatches, type Allowance } from './allowance';
import { useCurrentUserQuery } from './useCurrentUserQuery';

/** Null until the user has been fetched once. */
export function useAllowance(): Allowance | null {
  const { matchStore, userId } = useUserRuntime();
  const { data: user, dataUpdatedAt } = useCurrentUserQuery();
  const unsentMatchCount = useStore(matchStore.views, (views) => countUnchargedMatches(views, userId));
  const nowMs = useNowMs(60_000);
  return user === undefined ? null : calculateAllowance({ user, fetchedAtMs: dataUpdatedAt, nowMs, unsentMatchCount });
}
