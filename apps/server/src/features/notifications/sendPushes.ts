import { sql } from 'kysely';
import type { PushMessage, PushTicket } from '../../adapters/pushSender';
import type { ServerContext } from '../../context';
import { deleteUnregisteredToken, selectPushTokens } from './pushTokens';
import type { Notification } from './recipients';

/** Sends each notification to every phone on which its recipient is signed in. */
export async function sendPushes(context: ServerContext, notifications: Notification[]): Promise<void> {
  const tokens = await selectPushTokens(
    context,
    notifications.map(({ recipientId }) => recipientId),
  );
  const messages = notifications.flatMap(({ recipientId, content }) =>
    tokens.filter(({ userId }) => userId === recipientId).map(({ token }): PushMessage => ({ token, ...content })),
  );

  const sentAt = context.clock.getNow();
  const tickets = await context.pushSender.sendPushes(messages);
  for (const [index, { token }] of messages.entries()) {
    const ticket = tickets[index];
    if (ticket !== undefined) await handleTicket(context, ticket, token, sentAt);
  }
}

async function handleTicket(
  { db, logger }: ServerContext,
  ticket: PushTicket,
  token: string,
  sentAt: Date,
): Promise<void> {
  switch (ticket.status) {
    case 'unregistered':
      return deleteUnregisteredToken(db, token, sentAt);
    case 'failed':
      return logger.warn(`The push service rejected a push with errorCode ${ticket.errorCode}`);
    case 'accepted':
      // A sign-out may have deleted the token meanwhile. A foreign key error would repeat the job, and every
      // push in it.
      await sql`
        INSERT INTO push_tickets (id, token, sent_at)
        SELECT ${ticket.id}, token, ${sentAt} FROM push_tokens WHERE token = ${token} FOR KEY SHARE`.execute(db);
  }
}
