import { getSearchWords, type Club, type ClubFields } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database/transactions';
import type { RateLimit } from '../../rateLimiter';
import { publishClubTablesUpdate } from '../tables/publishTableUpdate';
import { runAsClubAdmin } from './access';
import { selectClub } from './clubQueries';
import { addMember, insertAdmin } from './membership';
import { publishClubUpdate } from './publishClubUpdate';

const CLUB_CREATION_LIMIT: RateLimit = { name: 'clubCreations', maxCount: 5, windowSeconds: 24 * 60 * 60 };

function getClubColumns(fields: ClubFields): ClubFields & { searchTerms: string[] } {
  return { ...fields, searchTerms: getSearchWords(`${fields.name} ${fields.city}`) };
}

export async function createClub(context: ServerContext, userId: string, fields: ClubFields): Promise<Club> {
  await context.rateLimiter.consume(CLUB_CREATION_LIMIT, userId);
  const now = context.clock.getNow();
  const clubId = await runTransaction(context.db, async (transaction) => {
    const { id } = await transaction
      .insertInto('clubs')
      .values({ ...getClubColumns(fields), createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await addMember(transaction, { clubId: id, userId }, now);
    await insertAdmin(transaction, { clubId: id, userId });
    return id;
  });
  await publishClubUpdate(context, clubId, [userId]);
  return selectClub(context, clubId, userId);
}

export async function updateClub(
  context: ServerContext,
  userId: string,
  { clubId, ...fields }: ClubFields & { clubId: string },
): Promise<Club> {
  await runAsClubAdmin(context.db, clubId, userId, (transaction) =>
    transaction.updateTable('clubs').set(getClubColumns(fields)).where('id', '=', clubId).execute(),
  );
  await publishClubUpdate(context, clubId);
  await publishClubTablesUpdate(context, clubId);
  return selectClub(context, clubId, userId);
}
