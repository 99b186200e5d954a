import { MatchSetupSchema, type CreateMatchInput } from '@table-tennis/contract';
import { replayMatch } from '@table-tennis/scoring';
import * as v from 'valibot';
import type { Database } from '../../database/connection';
import { createApiError, createNotFoundError } from '../../errors';
import { MATCH_EVENT_LOG } from '../matches/eventQueries';

type TableOccupancy = { currentMatchId: string | null };

type TableAssignment = {
  matchId: string;
  tableCode: string;
  tableOccupancy: CreateMatchInput['tableOccupancy'];
  now: Date;
};

/** Sets the new match's `tableId` and `tableCode`, and occupies the table according to `tableOccupancy`. */
export async function assignTable(
  transaction: Database,
  { matchId, tableCode, tableOccupancy, now }: TableAssignment,
): Promise<void> {
  // The lock makes the second of two simultaneous requests see the first one's match.
  const table = await transaction
    .selectFrom('clubTables')
    .select(['id', 'currentMatchId'])
    .where('code', '=', tableCode)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (table === undefined) {
    if (tableOccupancy === 'required') throw createNotFoundError('tableCode', tableCode);
    return;
  }

  await transaction.updateTable('matches').set({ tableId: table.id, tableCode }).where('id', '=', matchId).execute();
  if (tableOccupancy === 'none') return;
  if (!(await isTableInUse(transaction, table))) await occupyTable(transaction, table.id, matchId, now);
  else if (tableOccupancy === 'required') throw createTableInUseError(table.id);
}

export function createTableInUseError(tableId: string): Error {
  return createApiError('TABLE_IN_USE', `tableId ${tableId} has a match in progress`);
}

export async function isTableInUse(db: Database, table: TableOccupancy): Promise<boolean> {
  return (await selectFreeTables(db, [table])).length === 0;
}

/** A complete match stays on its table until it is confirmed, but does not block the next one. */
export async function selectFreeTables<Table extends TableOccupancy>(db: Database, tables: Table[]): Promise<Table[]> {
  const matchIds = tables.flatMap((table) => table.currentMatchId ?? []);
  if (matchIds.length === 0) return tables;

  const matches = await db
    .selectFrom('matches')
    .select(['id', 'type', 'bestOf', 'firstServingSide', MATCH_EVENT_LOG.as('events')])
    .where('id', 'in', matchIds)
    .execute();
  const completeMatchIds = matches
    .filter((match) => replayMatch(v.parse(MatchSetupSchema, match), match.events ?? []).winningSide !== null)
    .map((match) => match.id);
  return tables.filter(({ currentMatchId }) => currentMatchId === null || completeMatchIds.includes(currentMatchId));
}

/** The transaction must hold the table's lock. */
export async function occupyTable(transaction: Database, tableId: string, matchId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('clubTables')
    .set((expression) => ({
      previousMatchId: expression.ref('currentMatchId'),
      currentMatchId: matchId,
      observedSeq: 0,
      lastActivityAt: now,
    }))
    .where('id', '=', tableId)
    .execute();
}

export async function releaseTableOfMatch(transaction: Database, matchId: string): Promise<void> {
  await transaction
    .updateTable('clubTables')
    .set({ currentMatchId: null, previousMatchId: matchId })
    .where('currentMatchId', '=', matchId)
    .execute();
}
