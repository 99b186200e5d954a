import { defineJob, enqueueJob, type Job, type ScheduledJob } from '../../jobs/job';
import { composeNotifications, NotificationEventSchema } from './events';
import { checkPushReceipts } from './pushReceipts';
import { selectPushTokens } from './pushTokens';
import { sendPushes } from './sendPushes';

// With graphile-worker's backoff, these attempts span about half an hour.
const MAX_PUSH_ATTEMPTS = 8;

export const sendPushesJob = defineJob('sendPushes', NotificationEventSchema, async (context, event) =>
  sendPushes(context, await composeNotifications(context.db, event)),
);

/** The pushes are a job of their own, so that its retries do not repeat the in-app notice. */
export const publishNotificationsJob = defineJob(
  'publishNotifications',
  NotificationEventSchema,
  async (context, event) => {
    const notifications = await composeNotifications(context.db, event);
    const tokens = await selectPushTokens(
      context,
      notifications.map(({ recipientId }) => recipientId),
    );
    if (tokens.length > 0) await enqueueJob(context.db, sendPushesJob, event, { maxAttempts: MAX_PUSH_ATTEMPTS });

    for (const { recipientId, content } of notifications)
      context.realtime.publish([`user:${recipientId}`], { type: 'notification', ...content });
  },
);

export const checkPushReceiptsJob: ScheduledJob = {
  name: 'checkPushReceipts',
  schedule: '*/15 * * * *',
  run: checkPushReceipts,
};

export const notificationsJobs: (Job | ScheduledJob)[] = [publishNotificationsJob, sendPushesJob, checkPushReceiptsJob];
