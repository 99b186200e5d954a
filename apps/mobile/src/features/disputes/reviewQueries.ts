import type { Match, ResultReview } from '@table-tennis/contract';
import { useQuery } from '@tanstack/react-query';
import { useUserRuntime } from '../../runtime/contexts';
import { invalidateMatchQueries } from '../matches/matchQueries';
import { usePushPermissionPrompt } from '../notifications/usePushPermissionPrompt';

/** The results that the user may still confirm or dispute, the most urgent first. */
export function useUnconfirmedResults(): Match[] {
  const { queries } = useUserRuntime();
  return useQuery(queries.disputes.listUnconfirmed.queryOptions()).data?.matches ?? [];
}

/** Returns a function that shows a confirmation or dispute of `matchId` on every screen. */
export function useReviewUpdate(matchId: string): (review: ResultReview) => void {
  const { queries, queryClient } = useUserRuntime();
  const requestPushPermission = usePushPermissionPrompt();
  return (review) => {
    queryClient.setQueryData(queries.disputes.getReview.queryKey({ input: { matchId } }), review);
    queryClient.setQueryData(
      queries.disputes.listUnconfirmed.queryKey(),
      (list) => list && { matches: list.matches.filter((match) => match.id !== matchId) },
    );
    invalidateMatchQueries({ queries, queryClient });
    // Without notifications, the player could miss the deadline of the next result.
    requestPushPermission();
  };
}
