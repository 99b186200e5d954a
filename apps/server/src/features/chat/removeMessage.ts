import type { ServerContext } from '../../context';
import { publishMessageUpdate } from './appendMessage';

/** Erases a message's text. Its members see a note in its place. */
export async function removeMessage(context: ServerContext, messageId: string): Promise<void> {
  const message = await context.db
    .updateTable('messages')
    .set({ isRemoved: true, body: '' })
    .where('id', '=', messageId)
    .returning('conversationId')
    .executeTakeFirst();
  if (message !== undefined) await publishMessageUpdate(context, { conversationId: message.conversationId, messageId });
}
