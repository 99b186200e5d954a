import { getPlayerUserIds, type CreateMatchInput, type Match } from '@table-tennis/contract';
import { SIDES } from '@table-tennis/scoring';
import type { Insertable } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { MatchPlayers } from '../../database/schema.generated';
import { acquireAdvisoryLock, runTransaction } from '../../database/transactions';
import { postMatchCard } from '../chat/matchCards';
import { preventPlayerDeletion } from '../players/preventPlayerDeletion';
import { selectVisiblePlayers } from '../players/summaries';
import { assignTable } from '../tables/occupancy';
import { requireMatchAccess } from './access';
import { assertWithinCreationLimit } from './creationLimit';
import { getEarliestStartTime } from './earliestStart';
import { selectMatch } from './matchQueries';
import { publishMatchUpdate } from './publishMatchUpdate';

/** Idempotent: if `matchId` exists and is the caller's, the stored match is returned unchanged. */
export async function createMatch(context: ServerContext, creatorId: string, input: CreateMatchInput): Promise<Match> {
  const { matchId, tableCode, tableOccupancy, conversationId } = input;
  const playerIds = getPlayerUserIds([...input.sideA, ...input.sideB]);
  const now = context.clock.getNow();

  const isNew = await runTransaction(context.db, async (transaction) => {
    await acquireAdvisoryLock(transaction, `createMatch:${creatorId}`);
    await preventPlayerDeletion(transaction, playerIds);
    if (!(await insertMatch(transaction, creatorId, input, now))) return false;
    await assertWithinCreationLimit(transaction, creatorId, now);
    if (tableCode !== undefined) await assignTable(transaction, { matchId, tableCode, tableOccupancy, now });
    return true;
  });
  if (!isNew) await requireMatchAccess(context.db, matchId, creatorId);

  // Also on a repeat, because the first request may have failed after its commit.
  if (conversationId !== undefined) await postMatchCard(context, { matchId, conversationId, senderId: creatorId });
  await publishMatchUpdate(context, matchId);
  return selectMatch(context.db, matchId, creatorId);
}

async function insertMatch(
  transaction: Database,
  creatorId: string,
  input: CreateMatchInput,
  now: Date,
): Promise<boolean> {
  const { matchId, type, bestOf, firstServingSide, scoringDeviceId } = input;
  const playerRows = await buildPlayerRows(transaction, creatorId, input);
  const hasGuest = playerRows.some((player) => !player.userId);
  const createdAt =
    input.createdAt === undefined ? now : new Date(Math.min(Date.parse(input.createdAt), now.getTime()));

  const insertedMatch = await transaction
    .insertInto('matches')
    .values({
      id: matchId,
      creatorId,
      type,
      bestOf,
      firstServingSide,
      rated: input.rated && !hasGuest,
      unratedReason: input.rated && hasGuest ? 'guest' : null,
      scoringDeviceId,
      scorerId: creatorId,
      createdAt,
      receivedAt: now,
      earliestStartAt: await getEarliestStartTime(transaction, creatorId, input, now),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedMatch === undefined) return false;

  const participantIds = new Set([creatorId, ...playerRows.flatMap((player) => player.userId ?? [])]);
  await transaction.insertInto('matchPlayers').values(playerRows).execute();
  await transaction
    .insertInto('matchParticipants')
    .values([...participantIds].map((userId) => ({ matchId, userId, matchCreatedAt: createdAt })))
    .execute();
  return true;
}

/** The match may have been played offline, so a user whom the creator can no longer see becomes an anonymous guest. */
async function buildPlayerRows(
  db: Database,
  creatorId: string,
  { matchId, sideA, sideB }: CreateMatchInput,
): Promise<Insertable<MatchPlayers>[]> {
  const visiblePlayers = await selectVisiblePlayers(db, creatorId, getPlayerUserIds([...sideA, ...sideB]));
  const visibleUserIds = new Set(visiblePlayers.map((player) => player.userId));

  return SIDES.flatMap((side) =>
    (side === 'A' ? sideA : sideB).map((player, playerIndex) => {
      const position = { matchId, side, playerIndex };
      if ('guestName' in player) return { ...position, guestName: player.guestName };
      return visibleUserIds.has(player.userId)
        ? { ...position, userId: player.userId }
        : { ...position, isAnonymous: true };
    }),
  );
}
