import type { MatchView } from '@table-tennis/client';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import type { QueryStatus } from '../common/QueryPlaceholder';

/** Follows one of the user's matches live. `view` comes from the match store; `query` reports on its download. */
export function useMatch(matchId: string): { view: MatchView | undefined; query: QueryStatus } {
  const { matchStore } = useUserRuntime();
  const view = useStore(matchStore.views, (views) => views.get(matchId));
  useEffect(() => matchStore.followMatch(matchId), [matchStore, matchId]);
  const query = useQuery({
    queryKey: ['matchDownload', matchId],
    queryFn: () => matchStore.refreshMatch(matchId).then(() => null),
    staleTime: 0,
    gcTime: 0,
    meta: { persistence: 'never' },
  });
  return { view, query };
}
