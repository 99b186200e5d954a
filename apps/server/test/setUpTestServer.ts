import { randomBytes } from 'node:crypto';
import { afterAll, beforeEach, inject } from 'vitest';
import { cloneDatabase, dropDatabase, runAdminQuery } from '../dev/databases';
import type { Environment } from '../src/config';
import { allJobs } from '../src/jobs/jobList';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

export const TEST_START_TIME = new Date('2027-01-15T20:00:00Z');

// Cron follows the real time, and would run a job in the middle of a test. Tests run scheduled jobs themselves.
const UNSCHEDULED_JOBS = allJobs.filter((job) => !('schedule' in job));

/** Starts a server for one test file, on a database of its own. Its clock is at TEST_START_TIME when each test begins. */
export async function setUpTestServer(options: TestServerOptions = {}) {
  const databaseName = `table_tennis_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await cloneDatabase(inject('templateDatabaseName'), databaseName);
  // No test survives a crash of PostgreSQL, so a commit need not wait for the disk.
  await runAdminQuery(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  const instances: TestServer[] = [];
  let now = TEST_START_TIME;
  const clock = {
    getNow: () => now,
    setTime: (time: Date | string) => void (now = new Date(time)),
    advanceBy: (durationMs: number) => void (now = new Date(now.getTime() + durationMs)),
  };

  /** Starts a server instance on this file's database. */
  async function startInstance(environment: Environment = {}) {
    const instanceOptions = {
      environment: { ...options.environment, ...environment },
      adapters: { clock, ...options.adapters },
    };
    const instance = await startTestServer(databaseUrl, instanceOptions, UNSCHEDULED_JOBS);
    instances.push(instance);
    return instance;
  }

  beforeEach(() => clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await Promise.all(instances.map((instance) => instance.stop()));
    await dropDatabase(databaseName);
  });
  return { ...(await startInstance()), clock, databaseName, databaseUrl, startInstance };
}
