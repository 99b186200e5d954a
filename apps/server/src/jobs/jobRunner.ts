import { EventEmitter, once } from 'node:events';
import { setTimeout as waitForMs } from 'node:timers/promises';
import { Logger, parseCronItems, run, type RunnerOptions, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Job, ScheduledJob } from './job';

export const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1_000;

/** Runs `jobs` until `stop` is called. graphile-worker exits when it cannot store a job's result, so it is restarted. */
export function startJobRunner(context: ServerContext, jobs: (Job | ScheduledJob)[]): { stop: () => Promise<void> } {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  const workerPoolIds: string[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id));

  async function runUntilExit(): Promise<void> {
    // The jobs of a runner that has exited would otherwise stay locked for four hours.
    await context.pool.query('SELECT graphile_worker.force_unlock_workers($1)', [workerPoolIds]);
    const runner = await run({ ...createRunnerOptions(context, jobs), events });
    await Promise.race([runner.promise, stopRequest]);
    if (stopController.signal.aborted) await runner.stop();
  }

  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      await runUntilExit().catch((error: unknown) => context.logger.error({ err: error }, 'Job runner failed'));
      await Promise.race([waitForMs(RESTART_DELAY_MS, undefined, { ref: false }), stopRequest]);
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}

function createRunnerOptions(context: ServerContext, jobs: (Job | ScheduledJob)[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) taskList[job.name] = (payload) => job.run(context, payload);
  const cronItems = jobs.flatMap((job) =>
    'schedule' in job ? [{ task: job.name, match: job.schedule, options: { maxAttempts: 1 } }] : [],
  );

  return {
    pgPool: context.pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, the query that stores a job's result is not awaited, and its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level: string, message: string) => {
      if (level === 'error') context.logger.error(message);
      else context.logger.debug(message);
    }),
  };
}
