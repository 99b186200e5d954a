import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { ClubTables } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';
import type { Caller } from '../auth/callers';
import { requireClubAdmin } from '../clubs/access';

export type TableRow = Selectable<ClubTables>;

function findTable(db: Database, tableId: string): Promise<TableRow | undefined> {
  return db.selectFrom('clubTables').selectAll().where('id', '=', tableId).executeTakeFirst();
}

/** Every player may follow a table, because the club page shows its score. A screen may follow its club's tables. */
export async function canReadTable(db: Database, tableId: string, caller: Caller): Promise<boolean> {
  const table = await findTable(db, tableId);
  if (table === undefined) return false;
  return caller.kind === 'user' ? caller.hasProfile : caller.clubId === table.clubId;
}

export async function requireTableAdmin(db: Database, tableId: string, userId: string): Promise<TableRow> {
  const table = await findTable(db, tableId);
  if (table === undefined) throw createNotFoundError('tableId', tableId);
  await requireClubAdmin(db, table.clubId, userId);
  return table;
}
