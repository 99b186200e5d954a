import type { RatingOutcome } from '@table-tennis/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useUserRuntime } from '../../runtime/contexts';
import { getChosenLineup, listPositions, type MatchForm } from './matchForm';

/** Empty unless every player has an account and the server has responded. */
export function useRatingPreview(form: MatchForm): RatingOutcome[] {
  const { queries } = useUserRuntime();
  const lineup = getChosenLineup(form);
  const sideA = lineup.sideA.flatMap((player) => player.userId ?? []);
  const sideB = lineup.sideB.flatMap((player) => player.userId ?? []);
  const hasOnlyUsers = sideA.length + sideB.length === 2 * listPositions(form, 'A').length;

  const { data } = useQuery(
    queries.ratings.preview.queryOptions({
      input: hasOnlyUsers ? { sideA, sideB } : skipToken,
      staleTime: 0,
      meta: { persistence: 'never' },
    }),
  );
  return data?.outcomes ?? [];
}
