import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Waits for a running deletion of these players, and delays a later one until `transaction` ends. */
export async function preventPlayerDeletion(transaction: Database, userIds: string[]): Promise<void> {
  await sql`SELECT FROM players WHERE id = ANY (${userIds}) FOR KEY SHARE`.execute(transaction);
}
