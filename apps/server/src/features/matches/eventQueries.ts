import { hasMatchEnded, type MatchProgress } from '@table-tennis/contract';
import type { MatchEvent } from '@table-tennis/scoring';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** The events of the query's `matches` row in seq order, or null if it has none. */
export const MATCH_EVENT_LOG = sql<MatchEvent[] | null>`(
  SELECT json_agg(event ORDER BY seq) FROM match_events WHERE match_id = matches.id
)`;

export async function selectMatchEvents(db: Database, matchId: string, afterSeq = 0): Promise<MatchEvent[]> {
  const rows = await db
    .selectFrom('matchEvents')
    .select('event')
    .where('matchId', '=', matchId)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .execute();
  return rows.map((row) => row.event);
}

export async function selectMatchProgress(db: Database, matchIds: string[]): Promise<Map<string, MatchProgress>> {
  if (matchIds.length === 0) return new Map();
  const matches = await db
    .selectFrom('matches')
    .select(['id', 'lastSeq', 'status'])
    .where('id', 'in', matchIds)
    .execute();
  return new Map(
    matches.map((match) => [match.id, { matchId: match.id, lastSeq: match.lastSeq, hasEnded: hasMatchEnded(match) }]),
  );
}
