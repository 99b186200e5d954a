import type { PlayerProfile } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { isCoachListed, selectCoachProfile } from '../coaches/coachQueries';
import { PLAYER_SUMMARY_COLUMNS } from '../players/summaries';
import { isPlayerVisibleTo } from '../players/visibility';

export async function getPlayerProfile(
  { db, clock }: ServerContext,
  viewerId: string,
  userId: string,
): Promise<PlayerProfile> {
  const player = await db
    .selectFrom('players')
    .select([...PLAYER_SUMMARY_COLUMNS, 'players.clubId', 'players.regionCode'])
    .where('players.id', '=', userId)
    .where(isPlayerVisibleTo(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
  const coachProfile = await selectCoachProfile(db, userId).where(isCoachListed(clock.getNow())).executeTakeFirst();
  return { ...player, coachProfile: coachProfile ?? null };
}
