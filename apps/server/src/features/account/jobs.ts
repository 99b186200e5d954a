import type { Job, ScheduledJob } from '../../jobs/job';

export const accountJobs: (Job | ScheduledJob)[] = [];
