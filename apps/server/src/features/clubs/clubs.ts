import type { Club, ClubFields } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { createApiError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';
import { publishClubTablesUpdate } from '../tables/publishTableUpdate';
import { hasOtherAdmin, requireClubAdmin, runAsClubAdmin } from './access';
import { selectClub } from './clubQueries';
import { addMember, deleteClub, insertAdmin } from './membership';
import { publishClubUpdate } from './publishClubUpdate';
import { getSearchTerms } from './search';

const CLUB_CREATION_LIMIT: RateLimit = { name: 'clubCreations', maxCount: 5, windowSeconds: 24 * 60 * 60 };

function getClubColumns(fields: ClubFields): ClubFields & { searchTerms: string[] } {
  return { ...fields, searchTerms: getSearchTerms(`${fields.name} ${fields.city}`) };
}

export async function createClub(context: ServerContext, userId: string, fields: ClubFields): Promise<Club> {
  await context.rateLimiter.consume(CLUB_CREATION_LIMIT, userId);
  const now = context.clock.getNow();
  const clubId = await context.db.transaction().execute(async (transaction) => {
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

export async function deleteClubAsOnlyAdmin(context: ServerContext, userId: string, clubId: string): Promise<void> {
  await requireClubAdmin(context.db, clubId, userId);
  if (await hasOtherAdmin(context.db, clubId, userId))
    throw createApiError('OTHER_ADMINS_REMAIN', `clubId ${clubId} has admins other than userId ${userId}`);
  await deleteClub(context, clubId);
}
