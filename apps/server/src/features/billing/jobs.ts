import type { Job, ScheduledJob } from '../../jobs/job';

export const billingJobs: (Job | ScheduledJob)[] = [];
