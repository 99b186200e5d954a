import { MatchSetupSchema, type Match, type MatchPlayer, type MatchTable } from '@table-tennis/contract';
import { replayMatch, type MatchEvent, type Side } from '@table-tennis/scoring';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';
import { isBlockedWith } from '../players/visibility';
import { MATCH_EVENT_LOG } from './eventQueries';

type PositionedPlayer = { matchId: string; side: Side; player: MatchPlayer };

/**
 * Returns matches in the order of `matchIds`, as `viewerId` (a user or a screen) sees them:
 * blocked players are anonymous, and only a participant gets the table with its code. It does not check access.
 */
export async function selectMatches(db: Database, matchIds: string[], viewerId: string): Promise<Match[]> {
  if (matchIds.length === 0) return [];
  const rows = await db
    .selectFrom('matches')
    .selectAll('matches')
    .select([
      sql<string | null>`(SELECT display_name FROM players WHERE id = matches.creator_id)`.as('creatorName'),
      isBlockedWith(viewerId, 'matches.creatorId').as('isCreatorBlocked'),
      sql<MatchTable | null>`(
        SELECT json_build_object('id', t.id, 'code', matches.table_code, 'label', t.label, 'clubId', c.id, 'clubName', c.name)
        FROM club_tables t JOIN clubs c ON c.id = t.club_id
        WHERE t.id = matches.table_id
          AND EXISTS (SELECT FROM match_participants WHERE match_id = matches.id AND user_id = ${viewerId})
      )`.as('table'),
      sql<MatchEvent[] | null>`CASE WHEN matches.games IS NULL THEN ${MATCH_EVENT_LOG} END`.as('openMatchEvents'),
    ])
    .where('matches.id', 'in', matchIds)
    .execute();
  const positionedPlayers = await selectMatchPlayers(db, matchIds, viewerId);

  rows.sort((first, second) => matchIds.indexOf(first.id) - matchIds.indexOf(second.id));
  return rows.map((row): Match => {
    const setup = v.parse(MatchSetupSchema, row);
    const lineup = positionedPlayers.filter(({ matchId }) => matchId === row.id);
    const playerIds = lineup.map(({ player }) => player.userId);
    const creatorId = row.isCreatorBlocked ? null : row.creatorId;
    const visibleUserIds = [creatorId, ...playerIds];
    return {
      ...setup,
      id: row.id,
      sideA: lineup.filter(({ side }) => side === 'A').map(({ player }) => player),
      sideB: lineup.filter(({ side }) => side === 'B').map(({ player }) => player),
      rated: row.rated,
      unratedReason: row.unratedReason,
      status: row.status,
      outcome: row.outcome,
      games: row.games ?? replayMatch(setup, row.openMatchEvents ?? []).games,
      winningSide: row.winningSide,
      isReversed: row.isReversed,
      lastSeq: row.lastSeq,
      creatorId,
      scoringDeviceId: row.scoringDeviceId,
      scoringUserId: visibleUserIds.includes(row.scorerId) ? row.scorerId : null,
      endedByUserId: visibleUserIds.includes(row.endedByUserId) ? row.endedByUserId : null,
      umpireName: creatorId === null || playerIds.includes(creatorId) ? null : row.creatorName,
      table: row.table,
      conversationId: row.conversationId,
      createdAt: row.createdAt.toISOString(),
      startedAt: row.startedAt?.toISOString() ?? null,
      durationSeconds: row.durationSeconds,
    };
  });
}

export async function selectMatch(db: Database, matchId: string, viewerId: string): Promise<Match> {
  const [match] = await selectMatches(db, [matchId], viewerId);
  if (match === undefined) throw createNotFoundError('matchId', matchId);
  return match;
}

async function selectMatchPlayers(db: Database, matchIds: string[], viewerId: string): Promise<PositionedPlayer[]> {
  const rows = await db
    .selectFrom('matchPlayers')
    .select([
      'matchId',
      'side',
      'userId',
      'guestName',
      sql<boolean>`is_anonymous OR ${isBlockedWith(viewerId, 'matchPlayers.userId')}`.as('isAnonymous'),
      sql<string | null>`(SELECT display_name FROM players WHERE id = match_players.user_id)`.as('displayName'),
      sql<MatchPlayer['ratingChange']>`(
        SELECT json_build_object('before', rating_before, 'after', rating_after) FROM rating_changes
        WHERE match_id = match_players.match_id AND user_id = match_players.user_id AND kind = 'result'
      )`.as('ratingChange'),
    ])
    .where('matchId', 'in', matchIds)
    .orderBy('playerIndex')
    .execute();

  return rows.map(({ matchId, side, userId, guestName, isAnonymous, displayName, ratingChange }) => {
    const unnamedPlayer = { userId: null, name: null, ratingChange: null };
    let player: MatchPlayer;
    if (isAnonymous) player = { ...unnamedPlayer, kind: 'anonymous' };
    else if (guestName !== null) player = { ...unnamedPlayer, kind: 'guest', name: guestName };
    else if (userId === null) player = { ...unnamedPlayer, kind: 'deleted' };
    else player = { kind: 'user', userId, name: displayName, ratingChange };
    return { matchId, side, player };
  });
}
