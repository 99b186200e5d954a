import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database/transactions';
import { canReadConversation } from './access';
import { appendMessage, publishMessageUpdate } from './appendMessage';

/** Links the match to the conversation and posts its card, once. It does nothing unless the sender is a member and the match's creator. */
export async function postMatchCard(
  context: ServerContext,
  { matchId, conversationId, senderId }: { matchId: string; conversationId: string; senderId: string },
): Promise<void> {
  if (!(await canReadConversation(context.db, conversationId, senderId))) return;
  const messageId = randomUUID();
  const sentAt = context.clock.getNow();

  const wasPosted = await runTransaction(context.db, async (transaction) => {
    const linkedMatch = await transaction
      .updateTable('matches')
      .set({ conversationId })
      .where('id', '=', matchId)
      .where('creatorId', '=', senderId)
      .where('conversationId', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (linkedMatch === undefined) return false;
    await appendMessage(transaction, { id: messageId, conversationId, senderId, kind: 'match', matchId, sentAt });
    return true;
  });
  if (wasPosted) await publishMessageUpdate(context, { conversationId, messageId });
}
