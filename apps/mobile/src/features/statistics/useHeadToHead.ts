import { useLingui } from '@lingui/react/macro';
import type { HeadToHead } from '@table-tennis/contract';
import type { Tally } from '@table-tennis/scoring';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUserRuntime } from '../../runtime/contexts';
import { formatTally, getLostCount } from './tallies';

export function useHeadToHeadQuery(opponentId: string): UseQueryResult<HeadToHead> {
  const { queries } = useUserRuntime();
  return useQuery(queries.statistics.getHeadToHead.queryOptions({ input: { opponentId } }));
}

/** Returns a sentence such as 'You lead 4–2 head to head', or null if no match is known. */
export function useHeadToHeadSummary(matches: Tally | undefined): string | null {
  const { t, i18n } = useLingui();
  if (matches === undefined || matches.totalCount === 0) return null;
  const score = formatTally(matches, i18n.locale);
  if (matches.wonCount === getLostCount(matches)) return t`Level at ${score} head to head`;
  return matches.wonCount > getLostCount(matches)
    ? t`You lead ${score} head to head`
    : t`You trail ${score} head to head`;
}
