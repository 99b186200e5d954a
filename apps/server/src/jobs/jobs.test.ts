import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { revokeAppleRefreshTokenJob } from '../features/auth/appleRefreshTokens';
import { addMilliseconds, HOUR_MS } from '../time';
import { deleteFailedJobsJob, FAILED_JOB_RETENTION_MS } from './deleteFailedJobs';
import { enqueueJob } from './job';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

beforeEach(async () => {
  await sql`SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`.execute(server.db);
});

async function listFailedJobs() {
  return (await sql`SELECT created_at FROM graphile_worker.jobs WHERE last_error IS NOT NULL`.execute(server.db)).rows;
}

test.each([
  { ageMs: FAILED_JOB_RETENTION_MS + HOUR_MS, expectedJobCount: 0 },
  { ageMs: FAILED_JOB_RETENTION_MS - HOUR_MS, expectedJobCount: 1 },
])('$expectedJobCount failed jobs remain after $ageMs ms', async ({ ageMs, expectedJobCount }) => {
  await enqueueJob(server.db, revokeAppleRefreshTokenJob, { encryptedRefreshToken: 'invalid' }, { maxAttempts: 1 });
  await server.waitForJobs();
  const [{ createdAt }] = await listFailedJobs();
  server.clock.setTime(addMilliseconds(createdAt, ageMs));

  await deleteFailedJobsJob.run(server.context);

  expect(await listFailedJobs()).toHaveLength(expectedJobCount);
});
