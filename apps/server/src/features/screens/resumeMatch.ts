import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../errors';
import type { ScreenCaller } from '../auth/callers';
import { createTableInUseError, isTableInUse, occupyTable } from '../tables/occupancy';
import { publishTableUpdate } from '../tables/publishTableUpdate';

/**
 * A screen may append only to its table's current match, and a table is released while its screen is offline for
 * long. This puts the match that the screen was scoring back on the table, so that it can upload its points.
 */
export async function resumeMatch(context: ServerContext, screen: ScreenCaller, matchId: string): Promise<void> {
  const tableId = await context.db.transaction().execute(async (transaction) => {
    const table = await transaction
      .selectFrom('clubTables')
      .select(['id', 'currentMatchId'])
      .where('isTouchScoringEnabled', '=', true)
      .where('id', '=', (expression) =>
        expression
          .selectFrom('matches')
          .select('matches.tableId')
          .where('matches.id', '=', matchId)
          .where('matches.scorerId', '=', screen.id)
          .where('matches.endedAt', 'is', null),
      )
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
