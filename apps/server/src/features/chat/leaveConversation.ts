import { randomUUID } from 'node:crypto';
import { canLeaveConversation } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { createApiError, createNotFoundError } from '../../errors';
import { selectMemberIds } from './access';
import { appendMessage, publishMessageUpdate } from './appendMessage';
import { getConversation } from './conversationQueries';

type Membership = { conversationId: string; userId: string };

/** The user's messages stay for the other members. The conversation is deleted when its last member leaves. */
export async function leaveConversation(context: ServerContext, membership: Membership): Promise<void> {
  const { conversationId, userId } = membership;
  if (!canLeaveConversation(await getConversation(context.db, conversationId, userId)))
    throw createApiError(
      'LEAVE_NOT_ALLOWED',
      `conversationId ${conversationId} is direct and still has another member`,
    );
  const now = context.clock.getNow();

  const changedMessageIds = await runTransaction(context.db, async (transaction) => {
    // answerProposal locks the proposal before the conversation, so the other order would deadlock.
    const proposalIds = await cancelOpenProposals(transaction, membership, now);
    const { lastSeq } = await deleteMembership(transaction, membership);

    if ((await selectMemberIds(transaction, conversationId)).length === 0) {
      await transaction.deleteFrom('conversations').where('id', '=', conversationId).execute();
      return [];
    }
    // A first message would put the conversation into the other members' lists.
    if (lastSeq === 0) return [];

    const id = randomUUID();
    await appendMessage(transaction, { id, conversationId, senderId: userId, kind: 'departure', sentAt: now });
    return [...proposalIds, id];
  });

  context.realtime.revokeSubscriptions(`conversation:${conversationId}`, userId);
  context.realtime.publish([`user:${userId}`], { type: 'conversationUpdated', conversationId });
  for (const messageId of changedMessageIds) await publishMessageUpdate(context, { conversationId, messageId });
}

/** Returns the ids of the cancelled proposals. */
async function cancelOpenProposals(
  transaction: Database,
  { conversationId, userId }: Membership,
  now: Date,
): Promise<string[]> {
  const proposals = await transaction
    .updateTable('messages')
    .set({ proposalState: 'cancelled' })
    .where('conversationId', '=', conversationId)
    .where('senderId', '=', userId)
    .where('proposalState', '=', 'open')
    .where('proposalAt', '>', now)
    .returning('id')
    .execute();
  return proposals.map(({ id }) => id);
}

/** Also locks the conversation, so that of two members who leave at once, the second sees that the first is gone. */
async function deleteMembership(
  transaction: Database,
  { conversationId, userId }: Membership,
): Promise<{ lastSeq: number }> {
  const createError = (): Error => createNotFoundError('conversationId', conversationId);
  const conversation = await transaction
    .updateTable('conversations')
    .set({ memberKey: null })
    .where('id', '=', conversationId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow(createError);
  await transaction
    .deleteFrom('conversationMembers')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirstOrThrow(createError);
  return conversation;
}
