import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import type { NotificationEvent } from './events';
import { publishNotificationsJob } from './jobs';

/** Sends an in-app notice and a push once `transaction`, which stores the event itself, has committed. */
export function enqueueNotification(transaction: Database, event: NotificationEvent): Promise<void> {
  return enqueueJob(transaction, publishNotificationsJob, event);
}
