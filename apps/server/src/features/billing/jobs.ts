import type { ScheduledJob } from '../../jobs/job';
import { checkDueSubscriptions } from './subscriptionChecks';

export const billingJobs: ScheduledJob[] = [
  { name: 'checkDueSubscriptions', schedule: '*/5 * * * *', run: checkDueSubscriptions },
];
