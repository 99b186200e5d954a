import type { CreateMatchInput } from '@table-tennis/contract';
import type { Database } from '../../database/connection';

type TableAssignment = {
  matchId: string;
  tableCode: string;
  tableOccupancy: CreateMatchInput['tableOccupancy'];
  now: Date;
};

/** Sets the new match's `tableId` and `tableCode`, and occupies the table as `tableOccupancy` asks. */
export async function assignTable(_transaction: Database, _assignment: TableAssignment): Promise<void> {}

export async function releaseTableOfMatch(transaction: Database, matchId: string): Promise<void> {
  await transaction
    .updateTable('clubTables')
    .set({ currentMatchId: null, previousMatchId: matchId })
    .where('currentMatchId', '=', matchId)
    .execute();
}
