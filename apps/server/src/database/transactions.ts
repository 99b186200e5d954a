import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from './connection';

const DEADLOCK_SQLSTATE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/**
 * Repeats a transaction that PostgreSQL aborts to resolve a deadlock: cascading deletes and triggers take locks in
 * an order that no caller controls. `runQueries` must therefore have no effect outside `transaction`.
 */
export async function runTransaction<Result>(
  db: Database,
  runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await db.transaction().execute(runQueries);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_SQLSTATE;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Serializes the transactions that name the same `key`, where there is no row to lock. */
export async function acquireAdvisoryLock(transaction: Database, key: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
