import type { Job, ScheduledJob } from '../../jobs/job';

export const notificationsJobs: (Job | ScheduledJob)[] = [];
