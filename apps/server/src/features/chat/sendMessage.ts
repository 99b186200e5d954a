import { CHAT_LIMITS, type ChatMessage, type MessageInput, type MessageKey } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { isConstraintViolation, type Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { createApiError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';
import { DAY_MS } from '../../time';
import type { ChatEvent } from '../notifications/chatNotifications';
import { enqueueNotification } from '../notifications/notify';
import { appendMessage, publishMessageUpdate } from './appendMessage';
import { getConversation } from './conversationQueries';
import { selectMessage } from './messageQueries';

export const MESSAGE_LIMIT: RateLimit = { name: 'messages', maxCount: 40, windowSeconds: 60 };

type SendMessageInput = MessageKey & { content: MessageInput };

/** Idempotent: a message that is already stored is returned unchanged, even if it would now be rejected. */
export async function sendMessage(
  context: ServerContext,
  senderId: string,
  input: SendMessageInput,
): Promise<ChatMessage> {
  const { conversationId, content } = input;
  if (await isMessageStored(context.db, senderId, input)) return selectMessage(context, senderId, input);

  const { otherMembers } = await getConversation(context.db, conversationId, senderId);
  if (otherMembers.length === 0)
    throw createApiError('CONVERSATION_CLOSED', `conversationId ${conversationId} has no other member`);
  if (content.kind === 'proposal') {
    assertProposalTime(content.proposalAt, context.clock.getNow());
    if (content.venueId !== undefined) await requireVenue(context.db, content.venueId);
  }
  await context.rateLimiter.consume(MESSAGE_LIMIT, senderId);

  const recipientIds = otherMembers.map((member) => member.userId);
  if (await storeMessage(context, senderId, recipientIds, input)) await publishMessageUpdate(context, input);
  return selectMessage(context, senderId, input);
}

async function isMessageStored(
  db: Database,
  senderId: string,
  { conversationId, messageId }: MessageKey,
): Promise<boolean> {
  const message = await db
    .selectFrom('messages')
    .select(['senderId', 'conversationId'])
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (message === undefined) return false;
  if (message.senderId === senderId && message.conversationId === conversationId) return true;
  throw createApiError('MESSAGE_ID_IN_USE', `messageId ${messageId} belongs to another sender or conversation`);
}

function assertProposalTime(proposalAt: string, now: Date): void {
  const daysAhead = (Date.parse(proposalAt) - now.getTime()) / DAY_MS;
  if (daysAhead <= 0) throw createApiError('PROPOSAL_EXPIRED', `proposalAt ${proposalAt} is in the past`);
  if (daysAhead > CHAT_LIMITS.proposalMaxDaysAhead) {
    throw createApiError(
      'LIMIT_EXCEEDED',
      `proposalAt ${proposalAt} is more than ${CHAT_LIMITS.proposalMaxDaysAhead} days ahead`,
    );
  }
}

async function requireVenue(db: Database, venueId: string): Promise<void> {
  await db
    .selectFrom('venues')
    .select('id')
    .where('id', '=', venueId)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createApiError('PROPOSAL_VENUE_NOT_FOUND', `venueId ${venueId} was not found`));
}

/** Commits the message together with its notification. Returns false if a concurrent repeat stored it first. */
async function storeMessage(
  { db, clock }: ServerContext,
  senderId: string,
  recipientIds: string[],
  input: SendMessageInput,
): Promise<boolean> {
  const { conversationId, messageId, content } = input;
  try {
    await runTransaction(db, async (transaction) => {
      await appendMessage(transaction, {
        ...content,
        id: messageId,
        conversationId,
        senderId,
        proposalState: content.kind === 'proposal' ? 'open' : null,
        sentAt: clock.getNow(),
      });
      await enqueueNotification(transaction, { kind: getNotificationKind(content), messageId, recipientIds });
    });
    return true;
  } catch (error) {
    if (isConstraintViolation(error, 'messages_pkey') && (await isMessageStored(db, senderId, input))) return false;

    throw error;
  }
}

function getNotificationKind(content: MessageInput): ChatEvent['kind'] {
  if (content.kind === 'text') return 'message';
  return content.isChallenge ? 'challenge' : 'proposal';
}
