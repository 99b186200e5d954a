import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';

type MatchAccess = 'none' | 'read' | 'write';

/** `callerId` is the id of a user or a screen. */
export async function getMatchAccess(db: Database, matchId: string, callerId: string): Promise<MatchAccess> {
  const { access } = await db
    .selectNoFrom(sql<MatchAccess>`get_match_access(${matchId}, ${callerId})`.as('access'))
    .executeTakeFirstOrThrow();
  return access;
}

export async function requireMatchAccess(db: Database, matchId: string, callerId: string): Promise<'read' | 'write'> {
  const access = await getMatchAccess(db, matchId, callerId);
  if (access === 'none') throw createNotFoundError('matchId', matchId);
  return access;
}
