import type { ChatMessage } from '@table-tennis/contract';

/** Newest first. It holds every message from seq `nextCursor` up to the previous page. */
export type MessagePage = { messages: ChatMessage[]; nextCursor: number | null };

/** Adds or replaces `message` in the page that covers its seq. A message older than the loaded pages is left out. */
export function upsertMessage(pages: MessagePage[], message: ChatMessage): MessagePage[] {
  const coveringPage = pages.find(({ nextCursor }) => nextCursor === null || message.seq >= nextCursor);
  return pages.map((page) => {
    if (page !== coveringPage) return page;
    const otherMessages = page.messages.filter(({ id }) => id !== message.id);
    return { ...page, messages: [message, ...otherMessages].sort((first, second) => second.seq - first.seq) };
  });
}
