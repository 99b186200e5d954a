import {
  LIMITS,
  type CurrentUserRankingEntry,
  type RankingEntry,
  type RankingPage,
  type RankingScope,
} from '@table-tennis/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import { PAGE_QUERY_LIMIT } from '../../database/paging';
import type { DB } from '../../database/schema.generated';
import { addMilliseconds, DAY_MS } from '../../time';
import { PLAYER_SUMMARY_COLUMNS } from '../players/summaries';
import { isPlayerVisibleTo } from '../players/visibility';
import { buildRatingChangeSince } from '../ratings/ratingHistory';
import {
  buildEntryRank,
  buildEntryRatingGap,
  countRankedPlayers,
  findRanking,
  RANKING_ORDER,
  type Ranking,
} from './ranks';

const TREND_DURATION_MS = 30 * DAY_MS;

export async function getRankingPage(
  context: ServerContext,
  viewerId: string,
  { scope, cursor }: { scope: RankingScope; cursor?: string },
): Promise<RankingPage> {
  const ranking = await findRanking(context.db, viewerId, scope);
  if (ranking === null) return { entries: [], currentUserEntry: null, rankedPlayerCount: 0, nextCursor: null };

  const [page, currentUserEntry, rankedPlayerCount] = await Promise.all([
    listEntries(context, viewerId, ranking, cursor),
    findOwnEntry(context, viewerId, ranking),
    countRankedPlayers(context.db, ranking),
  ]);
  return { ...page, currentUserEntry, rankedPlayerCount };
}

export async function findOwnEntry(
  context: ServerContext,
  userId: string,
  ranking: Ranking,
): Promise<CurrentUserRankingEntry | null> {
  const entry = await context.db
    .selectFrom(selectRankedPlayers(context, ranking).where('players.id', '=', userId).as('entry'))
    .selectAll()
    .select([buildEntryRank(ranking).as('rank'), buildEntryRatingGap(ranking).as('ratingGap')])
    .executeTakeFirst();
  return entry ?? null;
}

async function listEntries(
  context: ServerContext,
  viewerId: string,
  ranking: Ranking,
  cursor: string | undefined,
): Promise<Pick<RankingPage, 'entries' | 'nextCursor'>> {
  let pageQuery = selectRankedPlayers(context, ranking)
    .select(isPlayerVisibleTo(viewerId).as('isVisible'))
    .orderBy(RANKING_ORDER)
    .limit(PAGE_QUERY_LIMIT);
  if (cursor !== undefined) pageQuery = pageQuery.where(isAfterCursor(cursor));

  const pageOrder = sql`rating DESC, rated_match_count DESC, user_id`;
  const rows = await context.db
    .with('page', () => pageQuery)
    .selectFrom('page')
    .selectAll()
    .select(
      sql<number>`(
        SELECT ${buildEntryRank(ranking)} FROM (SELECT * FROM page ORDER BY ${pageOrder} LIMIT 1) AS entry
      )`.as('firstRank'),
    )
    .orderBy(pageOrder)
    .execute();

  // Blocked players are removed after the numbering, so that a player has the same rank for every viewer.
  const pageRows = rows.slice(0, LIMITS.pageSize);
  const entries = pageRows.flatMap(({ isVisible, firstRank, ...player }, index) =>
    isVisible ? [{ ...player, rank: firstRank + index }] : [],
  );
  const lastPlayer = entries.at(-1) ?? pageRows.at(-1);
  const hasNextPage = rows.length > LIMITS.pageSize && lastPlayer !== undefined;
  return { entries, nextCursor: hasNextPage ? formatRankingCursor(lastPlayer) : null };
}

function selectRankedPlayers(
  { db, clock }: ServerContext,
  ranking: Ranking,
): SelectQueryBuilder<DB, 'players', Omit<RankingEntry, 'rank'>> {
  return db
    .selectFrom('players')
    .select(PLAYER_SUMMARY_COLUMNS)
    .select(buildRatingChangeSince(addMilliseconds(clock.getNow(), -TREND_DURATION_MS)).as('trend'))
    .where(ranking.includesPlayer);
}

export function formatRankingCursor(player: Pick<RankingEntry, 'rating' | 'ratedMatchCount' | 'userId'>): string {
  return `${player.rating}_${player.ratedMatchCount}_${player.userId}`;
}

function isAfterCursor(cursor: string): RawBuilder<boolean> {
  const [rating, ratedMatchCount, userId] = cursor.split('_');
  return sql<boolean>`(${RANKING_ORDER}) > (-${rating}::integer, -${ratedMatchCount}::integer, ${userId}::uuid)`;
}
