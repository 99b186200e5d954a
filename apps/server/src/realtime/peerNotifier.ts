import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Channel, ChannelPayload } from '@table-tennis/contract';
import type pg from 'pg';
import type { Logger } from 'pino';

export const NOTIFY_CHANNEL = 'realtime';
// PostgreSQL allows 8,000 bytes; the rest is for the envelope.
const MAX_BATCH_BYTES = 7_800;

export type PeerMessage =
  | { channels: Channel[]; payload: ChannelPayload }
  | { channels: Channel[]; unsubscribedCallerId: string }
  | { revokedCredentialId: string };
export type PeerEnvelope = { instanceId: string; messages: PeerMessage[] };

type PeerNotifier = { instanceId: string; enqueueMessage: (message: PeerMessage) => void; flush: () => Promise<void> };

/**
 * Sends messages to the other server instances with NOTIFY. One statement is in flight at a time, and
 * messages that arrive meanwhile share the next one. Delivery is best effort; clients detect gaps.
 */
export function createPeerNotifier(pool: pg.Pool, logger: Logger): PeerNotifier {
  const instanceId = randomUUID();
  const queuedMessages: string[] = [];
  let activeSend: Promise<void> | null = null;

  async function sendQueuedMessages(): Promise<void> {
    // Lets the other messages of the same commit join the first statement.
    await yieldToEventLoop();
    while (queuedMessages.length > 0) {
      const envelopes = splitIntoBatches(queuedMessages.splice(0)).map(
        (batch) => `{"instanceId":"${instanceId}","messages":[${batch.join(',')}]}`,
      );
      try {
        await pool.query({
          name: 'notify_peers',
          text: 'SELECT pg_notify($1, envelope) FROM unnest($2::text[]) AS envelope',
          values: [NOTIFY_CHANNEL, envelopes],
        });
      } catch (error) {
        logger.error({ err: error }, 'NOTIFY failed');
      }
    }
    activeSend = null;
  }

  return {
    instanceId,
    enqueueMessage(message) {
      queuedMessages.push(...serializeWithinLimit(message, logger));
      if (queuedMessages.length > 0) activeSend ??= sendQueuedMessages();
    },
    flush: () => activeSend ?? Promise.resolve(),
  };
}

/** Serializes a message, as one message per channel if its channel list makes it too large. */
function serializeWithinLimit(message: PeerMessage, logger: Logger): string[] {
  const text = JSON.stringify(message);
  if (Buffer.byteLength(text) <= MAX_BATCH_BYTES) return [text];
  if ('channels' in message && message.channels.length > 1) {
    return message.channels.flatMap((channel) => serializeWithinLimit({ ...message, channels: [channel] }, logger));
  }
  logger.error(`A realtime payload of ${Buffer.byteLength(text)} bytes exceeds ${MAX_BATCH_BYTES} bytes`);
  return [];
}

function splitIntoBatches(messages: string[]): string[][] {
  let batch: string[] = [];
  let batchBytes = 0;
  const batches = [batch];
  for (const message of messages) {
    const messageBytes = Buffer.byteLength(message) + 1;
    if (batch.length > 0 && batchBytes + messageBytes > MAX_BATCH_BYTES) {
      batch = [];
      batchBytes = 0;
      batches.push(batch);
    }
    batch.push(message);
    batchBytes += messageBytes;
  }
  return batches;
}
