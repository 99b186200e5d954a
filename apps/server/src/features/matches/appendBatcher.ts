import { FREE_MATCHES_PER_MONTH, LIMITS, type AppendEventsInput } from '@table-tennis/contract';
import type pg from 'pg';

const MAX_BATCH_SIZE = 64;
// A batch that takes longer is probably waiting for a lock, so the next one starts concurrently.
const SLOW_BATCH_MS = 25;

type AppendRequest = AppendEventsInput & { callerId: string; receivedAt: Date };

export type AppendRow = {
  result:
    | 'appended'
    | 'duplicate'
    | 'notFound'
    | 'matchEnded'
    | 'unknownAfterSeq'
    | 'seqMismatch'
    | 'notScorer'
    | 'tooManyEvents';
  previous_seq: number;
  new_seq: number;
  has_match_changed: boolean;
  occupied_table_id: string | null;
};

export type AppendBatcher = {
  /** Resolves after the commit. */
  storeAppend: (request: AppendRequest) => Promise<AppendRow>;
};

type QueuedAppend = { request: AppendRequest; resolve: (row: AppendRow) => void; reject: (error: unknown) => void };

/** Sends an append at once if none is in flight. Appends that arrive meanwhile share the next statement and commit. */
export function createAppendBatcher(pool: pg.Pool): AppendBatcher {
  const queue: QueuedAppend[] = [];
  let isSending = false;

  async function sendQueuedAppends(): Promise<void> {
    isSending = true;
    while (queue.length > 0) {
      // A fixed lock order prevents deadlocks between batches. The sort is stable, so one match's appends
      // keep their order.
      const batch = queue
        .splice(0, MAX_BATCH_SIZE)
        .sort((first, second) => first.request.matchId.localeCompare(second.request.matchId));
      await waitWithTimeout(storeBatch(pool, batch), SLOW_BATCH_MS);
    }
    isSending = false;
  }

  return {
    storeAppend: (request) =>
      new Promise((resolve, reject) => {
        queue.push({ request, resolve, reject });
        if (!isSending) void sendQueuedAppends();
      }),
  };
}

/** Settles every append of `batch`, and never rejects. */
async function storeBatch(pool: pg.Pool, batch: QueuedAppend[]): Promise<void> {
  try {
    const { rows } = await pool.query<AppendRow>({
      name: 'append_match_events',
      text: `SELECT appended.*
             FROM jsonb_array_elements($1) WITH ORDINALITY AS requests (request, position)
             CROSS JOIN LATERAL append_match_events(
               (request ->> 'matchId')::uuid, (request ->> 'callerId')::uuid, (request ->> 'expectedSeq')::integer,
               request -> 'events', (request ->> 'receivedAt')::timestamptz, $2, $3
             ) AS appended
             ORDER BY position`,
      values: [JSON.stringify(batch.map(({ request }) => request)), LIMITS.eventsPerMatch, FREE_MATCHES_PER_MONTH],
    });
    rows.forEach((row, index) => batch[index]?.resolve(row));
  } catch (error) {
    // Appends are idempotent, so each is repeated alone and only the faulty one fails.
    if (batch.length > 1) await Promise.all(batch.map((append) => storeBatch(pool, [append])));
    else batch[0]?.reject(error);
  }
}

async function waitWithTimeout(task: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  await Promise.race([task, new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)))]);
  clearTimeout(timer);
}
