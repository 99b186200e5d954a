import {
  coalesceCalls,
  getErrorCode,
  getRetryAfterSeconds,
  getRetryDelayMs,
  type CancelTimer,
  type Clock,
  type KeyValueStorage,
  type ReadonlyStore,
  type RequestErrorCode,
} from '@table-tennis/client';
import {
  ERROR_STATUSES,
  MessageInputSchema,
  type ChatMessage,
  type MessageInput,
  type MessageKey,
} from '@table-tennis/contract';
import * as v from 'valibot';
import { createPersistedStore } from '../../runtime/persistedStore';

const OutboxEntrySchema = v.object({
  messageId: v.string(),
  conversationId: v.string(),
  content: MessageInputSchema,
  /** The name of a proposal's venue, shown until the server has the message. */
  venueName: v.optional(v.string()),
  createdAt: v.string(),
  /** The error code with which the server refused the message. It is then sent again only by `retryMessage`. */
  refusalCode: v.nullable(v.string()),
});
export type OutboxEntry = v.InferOutput<typeof OutboxEntrySchema>;

export type Outbox = {
  /** The messages that the server has not confirmed, oldest first. */
  entries: ReadonlyStore<OutboxEntry[]>;
  /** Stores the message before it returns, and throws if that fails. */
  enqueueMessage: (message: Pick<OutboxEntry, 'conversationId' | 'content' | 'venueName'>) => void;
  /** Moves a refused message to the end of the queue. If a proposal's venue was refused, it is removed. */
  retryMessage: (messageId: string) => void;
  discardMessage: (messageId: string) => void;
  /** It never rejects. Failures other than a refusal are retried with backoff, without limit. */
  sendPendingMessages: () => Promise<void>;
  stop: () => void;
};

type OutboxDependencies = {
  storage: KeyValueStorage;
  clock: Clock;
  generateId: () => string;
  sendMessage: (input: MessageKey & { content: MessageInput }) => Promise<ChatMessage>;
  /** The entry is removed after this resolves, so that the message stays on screen throughout. */
  onSent: (message: ChatMessage) => Promise<void>;
};

function isRefusal(code: RequestErrorCode): boolean {
  if (code === 'UNREACHABLE' || code === 'UNAUTHORIZED' || code === 'TOO_MANY_REQUESTS') return false;
  return ERROR_STATUSES[code] < 500;
}

function removeRefusedVenue(entry: OutboxEntry): OutboxEntry {
  if (entry.refusalCode !== 'PROPOSAL_VENUE_NOT_FOUND' || entry.content.kind !== 'proposal') return entry;
  return { ...entry, content: { ...entry.content, venueId: undefined }, venueName: undefined };
}

/** Sends each conversation's messages one at a time, in order. The server ignores a repeated `messageId`. */
export function createOutbox({ storage, clock, generateId, sendMessage, onSent }: OutboxDependencies): Outbox {
  const format = { schema: v.array(OutboxEntrySchema), migrations: [] };
  const entries = createPersistedStore<OutboxEntry[]>(storage, 'chat.outbox', format, []);
  const sendPendingMessages = coalesceCalls(sendAllEntries);
  let cancelRetry: CancelTimer | undefined;
  let failedRunCount = 0;
  let isStopped = false;

  function listOtherEntries(messageId: string): OutboxEntry[] {
    return entries.getState().filter((entry) => entry.messageId !== messageId);
  }

  function markEntryRefused(messageId: string, refusalCode: string): void {
    entries.setValue(
      entries.getState().map((entry) => (entry.messageId === messageId ? { ...entry, refusalCode } : entry)),
    );
  }

  // After `stop`, the outbox of the user's next sign-in owns the stored entries, so this one writes nothing.
  async function sendEntry({ messageId, conversationId, content }: OutboxEntry): Promise<void> {
    try {
      await onSent(await sendMessage({ messageId, conversationId, content }));
      if (!isStopped) entries.setValue(listOtherEntries(messageId));
    } catch (error) {
      const code = getErrorCode(error);
      if (!isRefusal(code)) throw error;
      if (!isStopped) markEntryRefused(messageId, code);
    }
  }

  async function sendAllEntries(): Promise<void> {
    cancelRetry?.();
    const failedConversationIds = new Set<string>();
    let retryAfterSeconds = 0;
    for (const entry of entries.getState()) {
      if (isStopped) return;
      if (entry.refusalCode !== null || failedConversationIds.has(entry.conversationId)) continue;
      try {
        await sendEntry(entry);
      } catch (error) {
        failedConversationIds.add(entry.conversationId);
        retryAfterSeconds = getRetryAfterSeconds(error) ?? retryAfterSeconds;
      }
    }

    failedRunCount = failedConversationIds.size > 0 ? failedRunCount + 1 : 0;
    if (failedRunCount > 0) scheduleRetry(Math.max(getRetryDelayMs(failedRunCount), retryAfterSeconds * 1_000));
  }

  function scheduleRetry(delayMs: number): void {
    if (!isStopped) cancelRetry = clock.setTimer(() => void sendPendingMessages(), delayMs);
  }

  function appendEntry(entry: Omit<OutboxEntry, 'createdAt' | 'refusalCode'>): void {
    const createdAt = new Date(clock.getNowMs()).toISOString();
    // An entry that failed the schema would make the whole stored queue unreadable.
    const newEntry = v.parse(OutboxEntrySchema, { ...entry, createdAt, refusalCode: null });
    entries.setValue([...listOtherEntries(entry.messageId), newEntry]);
    void sendPendingMessages();
  }

  if (entries.getState().length > 0) scheduleRetry(getRetryDelayMs(1));

  return {
    entries,
    sendPendingMessages,
    enqueueMessage: (message) => appendEntry({ ...message, messageId: generateId() }),
    retryMessage(messageId) {
      const entry = entries.getState().find((candidate) => candidate.messageId === messageId);
      if (entry !== undefined && entry.refusalCode !== null) appendEntry(removeRefusedVenue(entry));
    },
    discardMessage: (messageId) => entries.setValue(listOtherEntries(messageId)),
    stop() {
      isStopped = true;
      cancelRetry?.();
    },
  };
}
