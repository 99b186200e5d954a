import type { UserContext } from '../../runtime/userRuntime';

/** Refetches everything that a match's start, result or dispute can change, so that all screens agree. */
export function invalidateMatchQueries({ queries, queryClient }: Pick<UserContext, 'queries' | 'queryClient'>): void {
  const { me, matches, players, ratings, statistics, rankings, disputes, profiles } = queries;
  for (const routes of [me, matches, players, ratings, statistics, rankings, disputes, profiles]) {
    void queryClient.invalidateQueries({ queryKey: routes.key() });
  }
}
