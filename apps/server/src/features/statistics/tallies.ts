import type { Tally } from '@table-tennis/scoring';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, MatchResults } from '../../database/schema.generated';

/** Starts a query over the user's results that count: those that no dispute has reversed. */
export function selectCountedResults(db: Database, userId: string): SelectQueryBuilder<DB, 'matchResults', object> {
  return db.selectFrom('matchResults').where('userId', '=', userId).where('isReversed', '=', false);
}

/** Aggregates the `match_results` rows that meet `condition`. */
export function buildMatchTally(condition: RawBuilder<unknown> = sql`true`): RawBuilder<Tally> {
  return sql<Tally>`json_build_object(
    'wonCount', count(*) FILTER (WHERE is_win AND ${condition}), 'totalCount', count(*) FILTER (WHERE ${condition})
  )`;
}

/** Sums two columns of `match_results`. */
export function buildColumnTally(wonColumn: keyof MatchResults, totalColumn: keyof MatchResults): RawBuilder<Tally> {
  return sql<Tally>`json_build_object(
    'wonCount', coalesce(sum(${sql.ref(wonColumn)}), 0), 'totalCount', coalesce(sum(${sql.ref(totalColumn)}), 0)
  )`;
}
