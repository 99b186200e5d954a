import type { TableLookup } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';
import { getMatchAccess } from '../matches/access';
import { isTableInUse } from './occupancy';

const TABLE_LOOKUP_LIMIT: RateLimit = { name: 'tableLookups', maxCount: 60, windowSeconds: 10 * 60 };

export async function lookUpTableCode(context: ServerContext, userId: string, code: string): Promise<TableLookup> {
  const { db } = context;
  await context.rateLimiter.consume(TABLE_LOOKUP_LIMIT, userId);
  const row = await db
    .selectFrom('clubTables')
    .innerJoin('clubs', 'clubs.id', 'clubTables.clubId')
    .select(['clubTables.id', 'code', 'label', 'clubId', 'clubs.name as clubName', 'currentMatchId'])
    .where('code', '=', code)
    .executeTakeFirst();
  if (row === undefined) throw createNotFoundError('code', code);

  const { currentMatchId, ...table } = row;
  const isParticipant = currentMatchId !== null && (await getMatchAccess(db, currentMatchId, userId)) !== 'none';
  return { table, isInUse: await isTableInUse(db, row), ownMatchId: isParticipant ? currentMatchId : null };
}
