import type { Job, ScheduledJob } from '../../jobs/job';

export const tablesJobs: (Job | ScheduledJob)[] = [];
