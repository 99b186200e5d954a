import type { MessageKey } from '@table-tennis/contract';
import { sql, type Insertable } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { Messages } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';
import { getUserChannels } from '../../realtime/hub';
import { isBlockedWith } from '../players/visibility';
import { selectMemberIds } from './access';

type NewMessage = Omit<Insertable<Messages>, 'seq'> & { id: string; senderId: string; sentAt: Date };

/** Gives the message the next seq. The lock on the conversation makes messages commit in seq order. */
export async function appendMessage(transaction: Database, message: NewMessage): Promise<void> {
  const { conversationId, senderId, sentAt } = message;
  const { lastSeq: seq } = await transaction
    .updateTable('conversations')
    .set({ lastSeq: sql`last_seq + 1` })
    .where('id', '=', conversationId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow(() => createNotFoundError('conversationId', conversationId));
  await transaction
    .insertInto('messages')
    .values({ ...message, seq })
    .execute();

  await transaction
    .updateTable('conversationMembers')
    .set({
      lastMessageSeq: seq,
      lastMessageAt: sentAt,
      // A message from the outbox can arrive after messages that its sender has not read.
      lastReadSeq: sql`CASE WHEN user_id = ${senderId} AND last_read_seq = last_message_seq THEN ${seq} ELSE last_read_seq END`,
    })
    .where('conversationId', '=', conversationId)
    .where((builder) => builder.not(isBlockedWith(senderId, 'conversationMembers.userId')))
    .execute();
}

/** Reports a new or changed message to the conversation's open screens and to its members' chats lists. */
export async function publishMessageUpdate(
  { db, realtime }: ServerContext,
  { conversationId, messageId }: MessageKey,
): Promise<void> {
  const memberChannels = getUserChannels(await selectMemberIds(db, conversationId));
  realtime.publish([`conversation:${conversationId}`], { type: 'messageUpdated', conversationId, messageId });
  realtime.publish(memberChannels, { type: 'conversationUpdated', conversationId });
}
