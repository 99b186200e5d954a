import { formatScore, getWinRate, type Tally } from '@table-tennis/scoring';
import { useFormat } from '../common/useFormat';

export const MISSING_VALUE = '–';

export function getLostCount({ wonCount, totalCount }: Tally): number {
  return totalCount - wonCount;
}

/** '12–6', the won count first. */
export function formatTally(tally: Tally, language: string): string {
  return formatScore({ a: tally.wonCount, b: getLostCount(tally) }, 'A', language);
}

/** Returns a function that formats a tally as '67%', or as a dash if nothing was played. */
export function useWinRateFormat(): (tally: Tally) => string {
  const { formatPercent } = useFormat();
  return (tally) => {
    const winRate = getWinRate(tally);
    return winRate === null ? MISSING_VALUE : formatPercent(winRate);
  };
}
