import { LIMITS, type Club, type ClubMember } from '@table-tennis/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/paging';
import { createNotFoundError } from '../../errors';
import { PLAYER_SUMMARY_COLUMNS } from '../players/summaries';
import { isPlayerVisibleTo } from '../players/visibility';
import { hasOtherAdmin, requireClub } from './access';

/** Counts the members of the query's `clubs` row. */
export function countVisibleMembers(viewerId: string): RawBuilder<number> {
  return sql<number>`(SELECT count(*)::integer FROM players WHERE club_id = clubs.id AND ${isPlayerVisibleTo(viewerId)})`;
}

export async function selectClub({ db, config }: ServerContext, clubId: string, viewerId: string): Promise<Club> {
  const club = await db
    .selectFrom('clubs')
    .select(['id', 'name', 'city', 'regionCode', 'latitude', 'longitude', 'language'])
    .select([
      countVisibleMembers(viewerId).as('memberCount'),
      sql<Club['role']>`CASE
        WHEN clubs.id = (SELECT club_id FROM club_admins WHERE user_id = ${viewerId}) THEN 'admin'
        WHEN clubs.id = (SELECT club_id FROM players WHERE id = ${viewerId}) THEN 'member'
        WHEN clubs.id = (SELECT club_id FROM club_join_requests WHERE user_id = ${viewerId}) THEN 'applicant'
        ELSE 'visitor'
      END`.as('role'),
    ])
    .where('id', '=', clubId)
    .executeTakeFirst();
  if (club === undefined) throw createNotFoundError('clubId', clubId);

  const isAdmin = club.role === 'admin';
  return {
    ...club,
    url: `${config.publicUrl}/clubs/${clubId}`,
    isOnlyAdmin: isAdmin && !(await hasOtherAdmin(db, clubId, viewerId)),
    joinRequestCount: isAdmin ? await countJoinRequests(db, clubId, viewerId) : 0,
    hiddenMemberIds: isAdmin ? await selectHiddenMemberIds(db, clubId, viewerId) : [],
  };
}

async function selectHiddenMemberIds(db: Database, clubId: string, viewerId: string): Promise<string[]> {
  const members = await db
    .selectFrom('players')
    .select('id')
    .where('clubId', '=', clubId)
    .where((expression) => expression.not(isPlayerVisibleTo(viewerId)))
    .orderBy('clubJoinedAt')
    .limit(LIMITS.pageSize)
    .execute();
  return members.map((member) => member.id);
}

async function countJoinRequests(db: Database, clubId: string, viewerId: string): Promise<number> {
  const { requestCount } = await db
    .selectFrom('clubJoinRequests')
    .innerJoin('players', 'players.id', 'clubJoinRequests.userId')
    .select(sql<number>`count(*)::integer`.as('requestCount'))
    .where('clubJoinRequests.clubId', '=', clubId)
    .where(isPlayerVisibleTo(viewerId))
    .executeTakeFirstOrThrow();
  return requestCount;
}

export async function listMembers(
  db: Database,
  viewerId: string,
  { clubId, cursor }: { clubId: string; cursor?: string },
): Promise<{ members: ClubMember[]; nextCursor: string | null }> {
  await requireClub(db, clubId);
  const rows = await db
    .selectFrom('players')
    .select(PLAYER_SUMMARY_COLUMNS)
    .select(sql<boolean>`EXISTS (SELECT FROM club_admins WHERE user_id = players.id)`.as('isAdmin'))
    .where('players.clubId', '=', clubId)
    .where(isPlayerVisibleTo(viewerId))
    .$if(cursor !== undefined, (query) =>
      query.where(
        sql<boolean>`(players.display_name, players.id) > (SELECT display_name, id FROM players WHERE id = ${cursor})`,
      ),
    )
    .orderBy('players.displayName')
    .orderBy('players.id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  const { pageRows, nextCursor } = createPage(rows, (row) => row.userId);
  return { members: pageRows, nextCursor };
}
