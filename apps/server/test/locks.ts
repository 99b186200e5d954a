import { sql, type RawBuilder } from 'kysely';
import { vi } from 'vitest';
import type { Database } from '../src/database/connection';

const WAITING_QUERIES = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Waits until at least `getMinCount()` queries are waiting for a lock. */
export function waitForBlockedQueries(db: Database, getMinCount = () => 1) {
  return vi.waitUntil(async () => (await WAITING_QUERIES.execute(db)).rows.length >= getMinCount(), {
    timeout: 30_000,
  });
}

/**
 * Reproduces a race. While holding the locks of `lockQuery`, it starts each request and waits until that one is
 * blocked or done. It then releases the locks and returns how the requests settled.
 */
export async function raceBehindLock(
  db: Database,
  lockQuery: RawBuilder<unknown>,
  requests: (() => Promise<unknown>)[],
) {
  const outcomes: Promise<PromiseSettledResult<unknown>[]>[] = [];
  let pendingCount = 0;
  await db.transaction().execute(async (transaction) => {
    await lockQuery.execute(transaction);
    for (const sendRequest of requests) {
      pendingCount += 1;
      outcomes.push(Promise.allSettled([sendRequest()]).finally(() => (pendingCount -= 1)));
      await waitForBlockedQueries(db, () => pendingCount);
    }
  });
  return (await Promise.all(outcomes)).flat();
}
