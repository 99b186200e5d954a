import type { Club, ClubMember } from '@table-tennis/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useUserRuntime } from '../../runtime/contexts';
import { useChannel } from '../common/useChannel';

export function useClubQuery(clubId: string): UseQueryResult<Club> {
  const { queries } = useUserRuntime();
  return useQuery(queries.clubs.get.queryOptions({ input: { clubId } }));
}

export function useMembersQuery(clubId: string): UseInfiniteQueryResult<ClubMember[]> {
  const { queries } = useUserRuntime();
  return useInfiniteQuery(
    queries.clubs.listMembers.infiniteOptions({
      input: (cursor: string | null) => ({ clubId, cursor: cursor ?? undefined }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: ({ pages }) => pages.flatMap((page) => page.members),
    }),
  );
}

/**
 * Returns a function that refetches whatever shows a club or a membership. It awaits only the club and table
 * queries.
 */
export function useClubRefresh(): () => Promise<unknown> {
  const { queries, queryClient } = useUserRuntime();
  const { clubs, tables, me, players, profiles, rankings, venues } = queries;
  return () => {
    for (const routes of [me, players, profiles, rankings, venues]) {
      void queryClient.invalidateQueries({ queryKey: routes.key() });
    }
    return Promise.all([clubs, tables].map((routes) => queryClient.invalidateQueries({ queryKey: routes.key() })));
  };
}

/**
 * A change to a club. It refetches after a failure too, because the cause is often another admin's concurrent
 * change.
 */
export function useClubMutation<Result, Input = void>(
  options: Pick<UseMutationOptions<Result, Error, Input>, 'mutationFn' | 'onSuccess' | 'onError'>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({ ...options, onSettled: useClubRefresh() });
}

/** Refetches when the server reports a new join request, an answer to one, or a change of role. */
export function useClubUpdates(): void {
  const { userId } = useUserRuntime();
  const refreshClub = useClubRefresh();
  useChannel(`user:${userId}`, {
    onPayload(payload) {
      if (payload.type === 'clubUpdated') void refreshClub();
    },
  });
}
