import { sql } from 'kysely';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

const DEFAULT_MAX_ATTEMPTS = 5;

export type Job<Payload = unknown> = {
  name: string;
  payloadSchema: v.GenericSchema<unknown, Payload>;
  run: (context: ServerContext, payload: unknown) => Promise<void>;
};

/** A job that one instance runs on a cron `schedule`, in UTC. */
export type ScheduledJob = { name: string; schedule: string; run: (context: ServerContext) => Promise<void> };

/** A job can run more than once, and a failed job's payload stays in the database: put ids in it, not content. */
export function defineJob<Payload>(
  name: string,
  payloadSchema: v.GenericSchema<unknown, Payload>,
  handleJob: (context: ServerContext, payload: Payload) => Promise<void>,
): Job<Payload> {
  return { name, payloadSchema, run: (context, payload) => handleJob(context, v.parse(payloadSchema, payload)) };
}

/** If `db` is a transaction, the job exists only once that commits. A lower `priority` runs first. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { priority = 0, maxAttempts = DEFAULT_MAX_ATTEMPTS } = {},
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      priority => ${priority}, max_attempts => ${maxAttempts}
    )`.execute(db);
}
