import { authJobs } from '../features/auth/jobs';
import { billingJobs } from '../features/billing/jobs';
import { accountJobs } from '../features/account/jobs';
import { notificationsJobs } from '../features/notifications/jobs';
import { tablesJobs } from '../features/tables/jobs';
import type { Job, ScheduledJob } from './job';

export const allJobs: (Job | ScheduledJob)[] = [
  ...accountJobs,
  ...authJobs,
  ...billingJobs,
  ...notificationsJobs,
  ...tablesJobs,
];
