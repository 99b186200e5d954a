import type { ServerContext } from '../../context';
import { runTransaction } from '../../database/transactions';
import { createNotFoundError } from '../../errors';
import type { ScreenCaller } from '../auth/callers';
import { createTableInUseError, isTableInUse, occupyTable } from '../tables/occupancy';
import { publishTableUpdate } from '../tables/publishTableUpdate';

/**
 * A screen may append only to its table's current match, and a table is released while its screen is offline for
 * long. This puts the match that the screen was scoring back on the table, so that it can upload its points.
 */
export async function resumeMatch(context: ServerContext, screen: ScreenCaller, matchId: string): Promise<void> {
  const tableId = await runTransaction(context.db, async (transaction) => {
    // The lock keeps the match from ending before it occupies the table, which nothing would then release.
    const match = await transaction
      .selectFrom('matches')
      .select('tableId')
      .where('id', '=', matchId)
      .where('scorerId', '=', screen.id)
      .where('endedAt', 'is', null)
      .forShare()
      .executeTakeFirstOrThrow(() => createNotFoundError('matchId', matchId));
    const table = await transaction
      .selectFrom('clubTables')
      .select(['id', 'currentMatchId'])
      .where('id', '=', match.tableId)
      .where('isTouchScoringEnabled', '=', true)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (table === undefined) throw createNotFoundError('matchId', matchId);

    if (table.currentMatchId !== matchId) {
      if (await isTableInUse(transaction, table)) throw createTableInUseError(table.id);
      await occupyTable(transaction, table.id, matchId, context.clock.getNow());
    }
    return table.id;
  });
  publishTableUpdate(context, tableId);
}
