import { authJobs } from '../features/auth/jobs';
import { billingJobs } from '../features/billing/jobs';
import { reviewReminderJobs } from '../features/disputes/reviewReminders';
import { deleteExpiredSignInBansJob } from '../features/moderation/signInBans';
import { notificationsJobs } from '../features/notifications/jobs';
import { tablesJobs } from '../features/tables/jobs';
import { deleteFailedJobsJob } from './deleteFailedJobs';
import type { Job, ScheduledJob } from './job';

export const allJobs: (Job | ScheduledJob)[] = [
  deleteFailedJobsJob,
  deleteExpiredSignInBansJob,
  ...authJobs,
  ...billingJobs,
  ...notificationsJobs,
  ...reviewReminderJobs,
  ...tablesJobs,
];
