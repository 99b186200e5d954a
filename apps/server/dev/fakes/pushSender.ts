import { randomUUID } from 'node:crypto';
import type { PushMessage, PushReceipt, PushSender, PushTicket } from '../../src/adapters/pushSender';

export type FakePushSender = PushSender & {
  sentPushes: PushMessage[];
  /** Later pushes to `token` fail as unregistered, in their ticket or only in their receipt. */
  unregisterToken: (token: string, reportedBy: 'ticket' | 'receipt') => void;
};

/** Prints each push instead of sending it. */
export function createFakePushSender(printLine: (line: string) => void): FakePushSender {
  const sentPushes: PushMessage[] = [];
  const unregisteredTokens = new Map<string, 'ticket' | 'receipt'>();
  const receipts = new Map<string, PushReceipt>();

  function sendPush(message: PushMessage): PushTicket {
    const reportedBy = unregisteredTokens.get(message.token);
    if (reportedBy === 'ticket') return { status: 'unregistered' };

    const id = randomUUID();
    receipts.set(id, { status: reportedBy === 'receipt' ? 'unregistered' : 'delivered' });
    sentPushes.push(message);
    printLine(`Push to ${message.token}: ${message.title} – ${message.body}`);
    return { status: 'accepted', id };
  }

  return {
    sentPushes,
    unregisterToken: (token, reportedBy) => void unregisteredTokens.set(token, reportedBy),
    sendPushes: (messages) => Promise.resolve(messages.map(sendPush)),
    getReceipts: (ticketIds) => Promise.resolve(new Map([...receipts].filter(([id]) => ticketIds.includes(id)))),
  };
}
