import { getTableUrl, RATED_MATCHES_TO_RANK, type Board, type ScreenContent } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';
import { addMilliseconds, MINUTE_MS } from '../../time';
import type { ScreenCaller } from '../auth/callers';
import { isPlayerVisibleTo } from '../players/visibility';
import { RANKING_ORDER } from '../rankings/ranks';
import type { TableRow } from '../tables/access';
import { selectTableRows } from '../tables/tableQueries';

const RESULT_DISPLAY_DURATION_MS = 3 * MINUTE_MS;
const TOP_PLAYER_COUNT = 3;

export async function selectScreenContent(context: ServerContext, screen: ScreenCaller): Promise<ScreenContent> {
  const { db, config } = context;
  const club = await db
    .selectFrom('clubs')
    .select(['name as clubName', 'language'])
    .where('id', '=', screen.clubId)
    .executeTakeFirst();
  if (club === undefined) throw createNotFoundError('clubId', screen.clubId);

  const tables = await selectTableRows(db, screen.clubId);
  const ownTable = tables.find((table) => table.id === screen.tableId) ?? null;
  return {
    ...club,
    topPlayers: await selectTopPlayers(db, screen),
    ownTable: ownTable && {
      code: ownTable.code,
      url: getTableUrl(config.publicUrl, ownTable.code),
      isMirrored: ownTable.isMirrored,
      isTouchScoringEnabled: ownTable.isTouchScoringEnabled,
    },
    boards: await selectBoards(context, ownTable === null ? tables : [ownTable]),
    serverTime: context.clock.getNow().toISOString(),
  };
}

async function selectBoards({ db, clock }: ServerContext, tables: TableRow[]): Promise<Board[]> {
  if (tables.length === 0) return [];
  const tableIds = tables.map((table) => table.id);
  const recentResults = await db
    .selectFrom('clubTables')
    .innerJoin('matches', 'matches.id', 'clubTables.previousMatchId')
    .select(['clubTables.id as tableId', 'matches.id as matchId'])
    .where('clubTables.id', 'in', tableIds)
    .where('matches.status', '=', 'finished')
    .where('matches.endedAt', '>', addMilliseconds(clock.getNow(), -RESULT_DISPLAY_DURATION_MS))
    .execute();

  return tables.map(({ id: tableId, label, currentMatchId }) => ({
    tableId,
    label,
    matchId: currentMatchId ?? recentResults.find((result) => result.tableId === tableId)?.matchId ?? null,
  }));
}

function selectTopPlayers(db: Database, screen: ScreenCaller): Promise<ScreenContent['topPlayers']> {
  return db
    .selectFrom('players')
    .select(['displayName', 'rating'])
    .where('clubId', '=', screen.clubId)
    .where('ratedMatchCount', '>=', RATED_MATCHES_TO_RANK)
    .where(isPlayerVisibleTo(screen.id))
    .orderBy(RANKING_ORDER)
    .limit(TOP_PLAYER_COUNT)
    .execute();
}
