import { randomUUID } from 'node:crypto';
import type { ChatMessage, MessageKey, ProposalAnswer } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { ProposalState } from '../../database/schema.generated';
import { runTransaction } from '../../database/transactions';
import { createApiError, createNotFoundError } from '../../errors';
import { enqueueNotification } from '../notifications/notify';
import { isMessageVisibleTo } from './access';
import { appendMessage, publishMessageUpdate } from './appendMessage';
import { getConversation } from './conversationQueries';
import { selectMessage } from './messageQueries';

type AnswerInput = MessageKey & { answer: ProposalAnswer };
type ProposalRow = { senderId: string | null; proposalAt: Date; proposalState: ProposalState };

/** Sets the proposal's state and posts the answer as a message. Repeating the current state changes nothing. */
export async function answerProposal(context: ServerContext, userId: string, input: AnswerInput): Promise<ChatMessage> {
  const { conversationId, messageId, answer } = input;
  const { otherMembers } = await getConversation(context.db, conversationId, userId);
  const answerKey = { conversationId, messageId: randomUUID() };
  const now = context.clock.getNow();

  const hasChanged = await runTransaction(context.db, async (transaction) => {
    const proposal = await lockProposal(transaction, userId, input);
    assertUserMayAnswer(proposal, userId, input);
    if (proposal.proposalState === answer) return false;
    assertStateCanChange(proposal, input, now);

    await transaction.updateTable('messages').set({ proposalState: answer }).where('id', '=', messageId).execute();
    await appendMessage(transaction, {
      id: answerKey.messageId,
      conversationId,
      senderId: userId,
      kind: 'answer',
      proposalAt: proposal.proposalAt,
      proposalState: answer,
      sentAt: now,
    });
    const recipientIds = otherMembers.map((member) => member.userId);
    await enqueueNotification(transaction, { kind: 'message', messageId: answerKey.messageId, recipientIds });
    return true;
  });

  if (hasChanged) {
    context.realtime.publish([`conversation:${conversationId}`], { type: 'messageUpdated', conversationId, messageId });
    await publishMessageUpdate(context, answerKey);
  }
  return selectMessage(context, userId, input);
}

function lockProposal(
  transaction: Database,
  userId: string,
  { conversationId, messageId }: MessageKey,
): Promise<ProposalRow> {
  return transaction
    .selectFrom('messages')
    .select(['senderId', 'proposalAt', 'proposalState'])
    .where('id', '=', messageId)
    .where('conversationId', '=', conversationId)
    .where('kind', '=', 'proposal')
    .where('isRemoved', '=', false)
    .where(isMessageVisibleTo(userId))
    .$narrowType<ProposalRow>()
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('The proposal with messageId', messageId));
}

/** Others accept or decline an open proposal, its sender cancels it, and any member cancels an accepted one. */
function assertUserMayAnswer(proposal: ProposalRow, userId: string, { messageId, answer }: AnswerInput): void {
  const isSender = proposal.senderId === userId;
  const isAllowed = answer === 'cancelled' ? isSender || proposal.proposalState !== 'open' : !isSender;
  if (!isAllowed)
    throw createApiError('ANSWER_NOT_ALLOWED', `userId ${userId} may not answer '${answer}' to messageId ${messageId}`);
}

function assertStateCanChange(
  { proposalState, proposalAt }: ProposalRow,
  { messageId, answer }: AnswerInput,
  now: Date,
): void {
  const isCancellingAccepted = proposalState === 'accepted' && answer === 'cancelled';
  if (proposalState !== 'open' && !isCancellingAccepted)
    throw createApiError('PROPOSAL_ANSWERED', `messageId ${messageId} is already ${proposalState}`);
  if (proposalAt <= now)
    throw createApiError('PROPOSAL_EXPIRED', `messageId ${messageId} expired at ${proposalAt.toISOString()}`);
}
