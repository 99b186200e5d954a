import type { PlayerSuggestions, PlayerSummary } from '@table-tennis/contract';
import type { Database } from '../../database/connection';
import { PLAYER_SUMMARY_COLUMNS, selectVisiblePlayers } from './summaries';
import { isPlayerVisibleTo } from './visibility';

const RECENT_MATCH_COUNT = 50;
const MAX_RECENT_NAME_COUNT = 20;
const MAX_CLUB_MEMBER_COUNT = 500;

/** Returns the players that the app caches for starting a match offline. */
export async function listPlayerSuggestions(db: Database, userId: string): Promise<PlayerSuggestions> {
  const recentMatches = db
    .selectFrom('matchParticipants')
    .select(['matchId', 'matchCreatedAt'])
    .where('userId', '=', userId)
    .where('hasMatchEnded', '=', true)
    .orderBy('matchCreatedAt', 'desc')
    .limit(RECENT_MATCH_COUNT);
  const matchPlayers = await db
    .selectFrom(recentMatches.as('recentMatches'))
    .innerJoin('matchPlayers', 'matchPlayers.matchId', 'recentMatches.matchId')
    .select(['matchPlayers.userId', 'matchPlayers.guestName'])
    .orderBy('recentMatches.matchCreatedAt', 'desc')
    .execute();

  const recentUserIds = new Set(matchPlayers.flatMap((player) => player.userId ?? []));
  recentUserIds.delete(userId);
  const recentGuestNames = new Set(matchPlayers.flatMap((player) => player.guestName ?? []));
  return {
    recentPlayers: await selectVisiblePlayers(db, userId, [...recentUserIds].slice(0, MAX_RECENT_NAME_COUNT)),
    recentGuestNames: [...recentGuestNames].slice(0, MAX_RECENT_NAME_COUNT),
    clubMembers: await selectOtherClubMembers(db, userId),
  };
}

function selectOtherClubMembers(db: Database, userId: string): Promise<PlayerSummary[]> {
  return db
    .selectFrom('players')
    .select(PLAYER_SUMMARY_COLUMNS)
    .where('players.clubId', '=', db.selectFrom('players').select('clubId').where('id', '=', userId))
    .where('players.id', '<>', userId)
    .where(isPlayerVisibleTo(userId))
    .orderBy('players.displayName')
    .limit(MAX_CLUB_MEMBER_COUNT)
    .execute();
}
