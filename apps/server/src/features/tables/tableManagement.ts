import { TABLE_LIMITS, type ManagedTable, type UpdateTableInput } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { isConstraintViolation } from '../../database/connection';
import { createApiError } from '../../errors';
import { runAsClubAdmin } from '../clubs/access';
import { requireTableAdmin } from './access';
import { generateUnusedTableCode } from './codes';
import { releaseTableOfMatch } from './occupancy';
import { publishClubTablesUpdate, publishTableUpdate } from './publishTableUpdate';
import { selectTableRows } from './tableQueries';

function rethrowLabelConflict(error: unknown): never {
  if (isConstraintViolation(error, 'club_tables_label_idx'))
    throw createApiError('TABLE_LABEL_TAKEN', 'label is used by another table of this club');
  throw error;
}

export async function createTable(
  context: ServerContext,
  adminId: string,
  { clubId, label }: { clubId: string; label: string },
): Promise<ManagedTable> {
  const table = await runAsClubAdmin(context.db, clubId, adminId, async (transaction) => {
    if ((await selectTableRows(transaction, clubId)).length >= TABLE_LIMITS.tablesPerClub)
      throw createApiError(
        'LIMIT_EXCEEDED',
        `clubId ${clubId} has the maximum of ${TABLE_LIMITS.tablesPerClub} tables`,
      );
    const code = await generateUnusedTableCode(transaction);
    return transaction
      .insertInto('clubTables')
      .values({ clubId, label, code, createdAt: context.clock.getNow() })
      .returning(['id', 'label', 'code', 'isMirrored', 'isTouchScoringEnabled'])
      .executeTakeFirstOrThrow()
      .catch(rethrowLabelConflict);
  });
  await publishClubTablesUpdate(context, clubId);
  return { ...table, liveMatch: null, screen: null };
}

export async function updateTable(
  context: ServerContext,
  adminId: string,
  { tableId, ...changes }: UpdateTableInput,
): Promise<void> {
  await requireTableAdmin(context.db, tableId, adminId);
  if (Object.keys(changes).length === 0) return;
  await context.db
    .updateTable('clubTables')
    .set(changes)
    .where('id', '=', tableId)
    .execute()
    .catch(rethrowLabelConflict);
  publishTableUpdate(context, tableId);
}

export async function regenerateTableCode(context: ServerContext, adminId: string, tableId: string): Promise<string> {
  await requireTableAdmin(context.db, tableId, adminId);
  const code = await generateUnusedTableCode(context.db);
  await context.db.updateTable('clubTables').set({ code }).where('id', '=', tableId).execute();
  publishTableUpdate(context, tableId);
  return code;
}

/** The table's match stays open, and its players can go on scoring it. */
export async function releaseTable(context: ServerContext, adminId: string, tableId: string): Promise<void> {
  const { currentMatchId } = await requireTableAdmin(context.db, tableId, adminId);
  if (currentMatchId === null) return;
  await releaseTableOfMatch(context.db, currentMatchId);
  publishTableUpdate(context, tableId);
}

export async function deleteTable(context: ServerContext, adminId: string, tableId: string): Promise<void> {
  // Finishing locks the match and then its table; deleting locks them in the other order, unless the table is free.
  await releaseTable(context, adminId, tableId);
  const screens = await context.db.selectFrom('screens').select('id').where('tableId', '=', tableId).execute();
  await context.db.deleteFrom('clubTables').where('id', '=', tableId).execute();
  context.realtime.revokeCredentials(screens.map((screen) => screen.id));
  publishTableUpdate(context, tableId);
}
