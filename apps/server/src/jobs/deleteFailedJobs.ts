import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../time';
import type { ScheduledJob } from './job';

export const FAILED_JOB_RETENTION_MS = 7 * DAY_MS;

/** graphile-worker never deletes a job that has used all its attempts. */
export const deleteFailedJobsJob: ScheduledJob = {
  name: 'deleteFailedJobs',
  schedule: '43 3 * * *',
  async run({ db, clock }) {
    await sql`
      SELECT graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND locked_at IS NULL
          AND created_at < ${addMilliseconds(clock.getNow(), -FAILED_JOB_RETENTION_MS)}
      ))`.execute(db);
  },
};
