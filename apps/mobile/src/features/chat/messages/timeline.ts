import type { ChatMessage, MessageContent } from '@table-tennis/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { OutboxEntry } from '../outbox';

const MAX_GROUP_GAP_MS = 5 * 60 * 1_000;

type TimelineMessage = Pick<ChatMessage, 'id' | 'senderId' | 'senderName' | 'sentAt' | 'content'> & {
  status: 'sent' | 'queued' | 'refused';
  refusalCode: string | null;
};

/** A group is a run of one sender's messages. It shows the name and the time once. */
export type TimelineItem = TimelineMessage & { startsDay: boolean; startsGroup: boolean; endsGroup: boolean };

/** Returns the server's messages followed by the unsent ones, oldest first. */
export function buildTimeline(messages: ChatMessage[], outboxEntries: OutboxEntry[], userId: string): TimelineItem[] {
  const sentIds = new Set(messages.map((message) => message.id));
  const sentMessages = [...messages]
    .sort((first, second) => first.seq - second.seq)
    .map((message): TimelineMessage => ({ ...message, status: 'sent', refusalCode: null }));
  const unsentMessages = outboxEntries
    .filter((entry) => !sentIds.has(entry.messageId))
    .map((entry) => convertOutboxEntry(entry, userId));

  const items: TimelineItem[] = [];
  let latestDayStart: string | null = null;
  for (const message of [...sentMessages, ...unsentMessages]) {
    const previousItem = items.at(-1);
    // An unsent message can be older than the messages above it.
    const startsDay: boolean = latestDayStart === null || differenceInCalendarDays(message.sentAt, latestDayStart) > 0;
    const continuesGroup = previousItem !== undefined && !startsDay && isSameGroup(previousItem, message);
    if (startsDay) latestDayStart = message.sentAt;
    if (continuesGroup) previousItem.endsGroup = false;
    items.push({ ...message, startsDay, startsGroup: !continuesGroup, endsGroup: true });
  }
  return items;
}

/** Texts and proposals are shown on their sender's side; the other kinds span the conversation. */
export function isSenderContent({ kind }: MessageContent): boolean {
  return kind === 'text' || kind === 'proposal' || kind === 'removed';
}

function isSameGroup(previous: TimelineMessage, next: TimelineMessage): boolean {
  return (
    previous.senderId === next.senderId &&
    previous.status === next.status &&
    next.status !== 'refused' &&
    isSenderContent(previous.content) &&
    isSenderContent(next.content) &&
    Date.parse(next.sentAt) - Date.parse(previous.sentAt) <= MAX_GROUP_GAP_MS
  );
}

function convertOutboxEntry(entry: OutboxEntry, senderId: string): TimelineMessage {
  return {
    id: entry.messageId,
    senderId,
    senderName: null,
    sentAt: entry.createdAt,
    content: getUnsentContent(entry),
    status: entry.refusalCode === null ? 'queued' : 'refused',
    refusalCode: entry.refusalCode,
  };
}

function getUnsentContent({ content, venueName }: OutboxEntry): MessageContent {
  if (content.kind === 'text') return content;
  const { venueId, ...proposal } = content;
  return { ...proposal, state: 'open', venue: venueId === undefined ? null : { id: venueId, name: venueName ?? null } };
}
