import type { RankingPage, RankingScope } from '@table-tennis/contract';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useUserRuntime } from '../../runtime/contexts';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';

export function useRankingQuery(scope: RankingScope): UseInfiniteQueryResult<InfiniteData<RankingPage>> {
  const { queries } = useUserRuntime();
  const { data: user } = useCurrentUserQuery();
  const options = queries.rankings.list.infiniteOptions({
    input: (cursor: string | null) => ({ scope, cursor: cursor ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  // After a change of club or region, the same scope is another ranking.
  const rankingKeys = { club: user?.club?.id, region: user?.regionCode, world: 'world' };
  return useInfiniteQuery({ ...options, queryKey: [...options.queryKey, rankingKeys[scope]] });
}
