import type { NotificationContent } from '@table-tennis/contract';
import type { Database } from '../../database/connection';
import type { MessageKind, ProposalState } from '../../database/schema.generated';
import { selectRecipients, type Notification, type Recipient } from './recipients';
import { joinDetails, NOTIFICATION_TEXTS } from './texts';

// Keeps a push below the 4 kB that Apple and Google allow.
const MAX_EXCERPT_LENGTH = 180;

export type ChatEvent = { kind: 'message' | 'proposal' | 'challenge'; messageId: string; recipientIds: string[] };

type MessageRow = {
  kind: MessageKind;
  body: string;
  proposalAt: Date | null;
  proposalState: ProposalState | null;
  isChallenge: boolean;
  senderName: string;
  venueName: string | null;
};

/** Returns none if the message has been removed, or its sender has deleted their account, since it was sent. */
export async function composeChatNotifications(
  db: Database,
  { kind, messageId, recipientIds }: ChatEvent,
): Promise<Notification[]> {
  const message = await db
    .selectFrom('messages')
    .innerJoin('players', 'players.id', 'messages.senderId')
    .leftJoin('venues', 'venues.id', 'messages.venueId')
    .select(['conversationId', 'kind', 'body', 'proposalAt', 'proposalState', 'isChallenge'])
    .select(['players.id as senderId', 'players.displayName as senderName', 'venues.name as venueName'])
    .where('messages.id', '=', messageId)
    .where('isRemoved', '=', false)
    .executeTakeFirst();
  if (message === undefined) return [];

  const subject = { kind, conversationId: message.conversationId };
  const recipients = await selectRecipients(db, { userIds: recipientIds, kind, actorId: message.senderId });
  return recipients.map((recipient) => ({
    recipientId: recipient.id,
    content: { subject, ...describeMessage(message, recipient) },
  }));
}

function describeMessage(message: MessageRow, recipient: Recipient): Omit<NotificationContent, 'subject'> {
  const { senderName, proposalAt, proposalState } = message;
  if (proposalAt === null || proposalState === null) return { title: senderName, body: getExcerpt(message.body) };

  const texts = NOTIFICATION_TEXTS[recipient.language];
  const time = formatProposalTime(proposalAt, recipient);
  if (message.kind === 'answer' && proposalState !== 'open')
    return { title: senderName, body: joinDetails([texts.answers[proposalState], time]) };
  return {
    title: message.isChallenge ? texts.formatChallengeTitle(senderName) : texts.formatProposalTitle(senderName),
    body: joinDetails([time, message.venueName, getExcerpt(message.body)]),
  };
}

function getExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

function formatProposalTime(time: Date, { language, countryCode, timeZone }: Recipient): string {
  return time.toLocaleString(`${language}-${countryCode}`, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}
