import type { Streaks } from '@table-tennis/contract';
import { sql } from 'kysely';

/** Aggregates `match_results` rows to one letter each, oldest first, such as 'WWLW'. */
export const RESULT_SEQUENCE = sql<string>`coalesce(string_agg(CASE WHEN is_win THEN 'W' ELSE 'L' END, '' ORDER BY id), '')`;

export function calculateStreaks(resultSequence: string): Streaks {
  let longestWinStreakLength = 0;
  let streakLength = 0;
  let previousResult = '';
  for (const result of resultSequence) {
    streakLength = result === previousResult ? streakLength + 1 : 1;
    if (result === 'W') longestWinStreakLength = Math.max(longestWinStreakLength, streakLength);
    previousResult = result;
  }
  return {
    currentStreak: streakLength === 0 ? null : { isWinning: previousResult === 'W', matchCount: streakLength },
    longestWinStreakLength,
  };
}
