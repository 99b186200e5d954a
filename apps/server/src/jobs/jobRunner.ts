import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context';
import { allJobs } from './jobList';

export const JOB_CONCURRENCY = 3;

export function startJobRunner(context: ServerContext): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of allJobs) taskList[job.name] = (payload) => job.run(context, payload);
  const cronItems = allJobs.flatMap((job) =>
    'schedule' in job ? [{ task: job.name, match: job.schedule, options: { maxAttempts: 1 } }] : [],
  );

  return run({
    pgPool: context.pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message: string) => {
      if (level === 'error') context.logger.error(message);
      else context.logger.debug(message);
    }),
  });
}
