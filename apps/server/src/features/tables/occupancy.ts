import { MatchSetupSchema, type CreateMatchInput } from '@table-tennis/contract';
import { replayMatch } from '@table-tennis/scoring';
import * as v from 'valibot';
import type { Database } from '../../database/connection';
import { createApiError, createNotFoundError } from '../../errors';
import { selectMatchEvents } from '../matches/eventQueries';

type TableAssignment = {
  matchId: string;
  tableCode: string;
  tableOccupancy: CreateMatchInput['tableOccupancy'];
  now: Date;
};

/** Sets the new match's `tableId` and `tableCode`, and occupies the table as `tableOccupancy` asks. */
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

/** A complete match stays on its table until it is confirmed, but does not block the next one. */
export async function isTableInUse(db: Database, table: { currentMatchId: string | null }): Promise<boolean> {
  if (table.currentMatchId === null) return false;
  const match = await db
    .selectFrom('matches')
    .select(['type', 'bestOf', 'firstServingSide'])
    .where('id', '=', table.currentMatchId)
    .executeTakeFirstOrThrow();
  const events = await selectMatchEvents(db, table.currentMatchId);
  return replayMatch(v.parse(MatchSetupSchema, match), events).winningSide === null;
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
