import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { defineJob, enqueueJob, type ScheduledJob } from '../../jobs/job';
import { sendMailFromJob } from '../../jobs/sendMailFromJob';
import { addMilliseconds, DAY_MS } from '../../time';
import { selectRecipients } from '../notifications/recipients';
import { composeReminderMail } from './reminderMail';
import { getDisputeDeadline, selectUnconfirmedResults } from './reviews';

const REMINDER_DELAY_MS = 3 * DAY_MS;
// Runs after all other jobs, so that an hour's reminders delay no push.
const MAIL_JOB_PRIORITY = 1;

function selectUnconfirmedRatedLosses(db: Database, now: Date): ReturnType<typeof selectUnconfirmedResults> {
  return selectUnconfirmedResults(db, now).where('matches.rated', '=', true).where('isWin', '=', false);
}

/** Call it in the transaction that finishes the match. A reminder that is already scheduled covers this match too. */
export async function scheduleReviewReminders(transaction: Database, matchId: string, now: Date): Promise<void> {
  const dueAt = addMilliseconds(now, REMINDER_DELAY_MS);
  await transaction
    .insertInto('reviewReminders')
    .columns(['userId', 'dueAt'])
    .expression(
      selectUnconfirmedRatedLosses(transaction, now)
        .select((expression) => ['userId', expression.val(dueAt).as('dueAt')])
        .where('matchResults.matchId', '=', matchId),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function sendReviewReminder(context: ServerContext, { userId }: { userId: string }): Promise<void> {
  const { db, clock } = context;
  const [recipient] = await selectRecipients(db, { userIds: [userId], kind: 'result', actorId: null });
  const oldestLoss = await selectUnconfirmedRatedLosses(db, clock.getNow())
    .innerJoin('users', 'users.id', 'matchResults.userId')
    .select(['matchResults.endedAt', 'email'])
    .where('userId', '=', userId)
    .orderBy('matchResults.endedAt')
    .limit(1)
    .executeTakeFirst();
  if (recipient === undefined || !oldestLoss?.email) return;

  await sendMailFromJob(context, {
    to: oldestLoss.email,
    ...composeReminderMail(recipient, getDisputeDeadline(oldestLoss.endedAt)),
  });
}

const sendReviewReminderJob = defineJob('sendReviewReminder', v.object({ userId: v.string() }), sendReviewReminder);

export const enqueueReviewRemindersJob: ScheduledJob = {
  name: 'enqueueReviewReminders',
  schedule: '29 * * * *',
  run: ({ db, clock }) =>
    runTransaction(db, async (transaction) => {
      const dueReminders = await transaction
        .deleteFrom('reviewReminders')
        .where('dueAt', '<=', clock.getNow())
        .returning('userId')
        .execute();
      for (const reminder of dueReminders)
        await enqueueJob(transaction, sendReviewReminderJob, reminder, { priority: MAIL_JOB_PRIORITY });
    }),
};

export const reviewReminderJobs = [enqueueReviewRemindersJob, sendReviewReminderJob];
