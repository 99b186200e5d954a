import type { ClubTable, ManagedTables, Match, PairedScreen, TableStatus } from '@table-tennis/contract';
import { countGamesWon, getGameWinner } from '@table-tennis/scoring';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';
import { requireClub, requireClubAdmin } from '../clubs/access';
import { selectMatches } from '../matches/matchQueries';
import { isScreenConnected } from '../screens/presence';
import type { TableRow } from './access';

// Puts 'Table 2' before 'Table 10'.
const labelCollator = new Intl.Collator('en', { numeric: true });

export async function selectTableRows(db: Database, clubId: string): Promise<TableRow[]> {
  const tables = await db.selectFrom('clubTables').selectAll().where('clubId', '=', clubId).execute();
  return tables.sort((first, second) => labelCollator.compare(first.label, second.label));
}

export async function listTables(db: Database, clubId: string, viewerId: string): Promise<ClubTable[]> {
  await requireClub(db, clubId);
  const tables = await selectTablesWithScores(db, clubId, viewerId);
  return tables.map(({ id, label, liveMatch }) => ({ id, label, liveMatch }));
}

export async function listManagedTables(
  { db, clock }: ServerContext,
  clubId: string,
  adminId: string,
): Promise<ManagedTables> {
  await requireClubAdmin(db, clubId, adminId);
  const tables = await selectTablesWithScores(db, clubId, adminId);
  const screens = await db
    .selectFrom('screens')
    .select(['id', 'tableId', 'connectedUntil'])
    .where('clubId', '=', clubId)
    .execute();

  function findScreen(tableId: string | null): PairedScreen | null {
    const screen = screens.find((candidate) => candidate.tableId === tableId);
    if (screen === undefined) return null;
    return { id: screen.id, isConnected: isScreenConnected(screen.connectedUntil, clock.getNow()) };
  }

  return { tables: tables.map((table) => ({ ...table, screen: findScreen(table.id) })), hallScreen: findScreen(null) };
}

export async function selectTableStatus({ db, clock }: ServerContext, tableId: string): Promise<TableStatus> {
  const table = await db
    .selectFrom('clubTables')
    .leftJoin('screens', 'screens.tableId', 'clubTables.id')
    .select(['clubTables.currentMatchId', 'screens.id as screenId', 'screens.connectedUntil'])
    .where('clubTables.id', '=', tableId)
    .executeTakeFirst();
  if (table === undefined) throw createNotFoundError('tableId', tableId);

  const { currentMatchId, screenId, connectedUntil } = table;
  if (screenId === null) return { currentMatchId, screenConnection: 'none' };
  const isConnected = isScreenConnected(connectedUntil, clock.getNow());
  return { currentMatchId, screenConnection: isConnected ? 'connected' : 'disconnected' };
}

async function selectTablesWithScores(
  db: Database,
  clubId: string,
  viewerId: string,
): Promise<(TableRow & ClubTable)[]> {
  const tables = await selectTableRows(db, clubId);
  const matchIds = tables.flatMap((table) => table.currentMatchId ?? []);
  const matches = await selectMatches(db, matchIds, viewerId);
  return tables.map((table) => {
    const match = matches.find(({ id }) => id === table.currentMatchId);
    return { ...table, liveMatch: match === undefined ? null : convertToLiveMatch(match) };
  });
}

/** Returns null for a complete match, whose last game has a winner. */
function convertToLiveMatch({ sideA, sideB, games }: Match): ClubTable['liveMatch'] {
  const currentGame = games.at(-1) ?? { a: 0, b: 0 };
  return getGameWinner(currentGame) === null ? { sideA, sideB, currentGame, gamesWon: countGamesWon(games) } : null;
}
