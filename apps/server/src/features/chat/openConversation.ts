import { createHash } from 'node:crypto';
import type { Conversation, OpenConversationInput } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database/transactions';
import { createApiError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';
import { isCoachListed } from '../coaches/coachQueries';
import { preventPlayerDeletion } from '../players/preventPlayerDeletion';
import { requireVisiblePlayers } from '../players/summaries';
import { getConversation } from './conversationQueries';

export const NEW_CONVERSATION_LIMIT: RateLimit = { name: 'newConversations', maxCount: 20, windowSeconds: 3_600 };

/** Returns the conversation of exactly these players, and creates it if there is none. */
export async function openConversation(
  context: ServerContext,
  callerId: string,
  { userIds, isCoachingRequest }: OpenConversationInput,
): Promise<Conversation> {
  const { db } = context;
  if (userIds.includes(callerId))
    throw createApiError('BAD_REQUEST', `userIds must not contain the caller's userId ${callerId}`);
  await requireVisiblePlayers(db, callerId, userIds);

  const coachId = isCoachingRequest ? await findListedCoachId(context, userIds) : undefined;

  const conversationId = await findOrCreateConversation(context, callerId, [callerId, ...userIds].sort());
  if (coachId !== undefined)
    await db.updateTable('conversations').set({ coachId }).where('id', '=', conversationId).execute();
  return getConversation(db, conversationId, callerId);
}

/** A request to a player who is not listed as a coach opens an ordinary conversation. */
async function findListedCoachId({ db, clock }: ServerContext, userIds: string[]): Promise<string | undefined> {
  const coach = await db
    .selectFrom('coachProfiles')
    .select('userId')
    .where('userId', 'in', userIds)
    .where(isCoachListed(clock.getNow()))
    .executeTakeFirst();
  return coach?.userId;
}

async function findOrCreateConversation(
  { db, clock, rateLimiter }: ServerContext,
  callerId: string,
  sortedMemberIds: string[],
): Promise<string> {
  const memberKey = createHash('sha256').update(sortedMemberIds.join()).digest('base64url');
  const existingQuery = db.selectFrom('conversations').select('id').where('memberKey', '=', memberKey);
  const existingConversation = await existingQuery.executeTakeFirst();
  if (existingConversation !== undefined) return existingConversation.id;

  await rateLimiter.consume(NEW_CONVERSATION_LIMIT, callerId);
  const insertedId = await runTransaction(db, async (transaction) => {
    await preventPlayerDeletion(transaction, sortedMemberIds);
    await requireVisiblePlayers(transaction, callerId, sortedMemberIds);
    const conversation = await transaction
      .insertInto('conversations')
      .values({ memberKey, memberCount: sortedMemberIds.length, createdAt: clock.getNow() })
      .onConflict((conflict) => conflict.column('memberKey').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (conversation === undefined) return null;
    await transaction
      .insertInto('conversationMembers')
      .values(sortedMemberIds.map((userId) => ({ conversationId: conversation.id, userId })))
      .execute();
    return conversation.id;
  });
  // Nothing was inserted if another member created the conversation at the same moment.
  return insertedId ?? (await existingQuery.executeTakeFirstOrThrow()).id;
}
