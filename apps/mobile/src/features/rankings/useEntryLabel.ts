import { useLingui } from '@lingui/react/macro';
import type { RankingEntry } from '@table-tennis/contract';
import { formatSignedNumber } from '../common/useFormat';

/** Builds the accessibility label of a ranking entry. */
export function useEntryLabel({ rank, displayName, rating, trend }: RankingEntry): string {
  const { t } = useLingui();
  const change = formatSignedNumber(trend);
  return t`Rank ${rank}: ${displayName}, rating ${rating}, ${change} in 30 days`;
}
