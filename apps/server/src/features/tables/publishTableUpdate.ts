import type { ServerContext } from '../../context';

export function publishTableUpdate({ realtime }: ServerContext, tableId: string): void {
  realtime.publish([`table:${tableId}`], { type: 'tableUpdated', tableId });
}

/** Publishes to the subscribers of every table of the club, after a change to the club or its list of tables. */
export async function publishClubTablesUpdate(context: ServerContext, clubId: string): Promise<void> {
  const tables = await context.db.selectFrom('clubTables').select('id').where('clubId', '=', clubId).execute();
  for (const table of tables) publishTableUpdate(context, table.id);
}
