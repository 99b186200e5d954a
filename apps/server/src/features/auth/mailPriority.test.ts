import { expect, onTestFinished, test, vi } from 'vitest';
import { sendMessageTo } from '../../../test/chat';
import { createPlayerWithPushToken } from '../../../test/notifications';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { enqueueJob } from '../../jobs/job';
import { JOB_CONCURRENCY } from '../../jobs/jobRunner';
import { sendPushesJob } from '../notifications/jobs';

const mailedAddresses = [];
const pushResolvers = [];
let isPushServiceSlow = false;
const server = await setUpTestServer({
  adapters: {
    mailer: { sendMail: async ({ to }) => void mailedAddresses.push(to) },
    pushSender: {
      sendPushes: async () => (isPushServiceSlow ? new Promise((resolve) => pushResolvers.push(resolve)) : []),
      getReceipts: async () => new Map(),
    },
  },
});

/** Occupies every worker with a push, and queues one more. */
async function createPushBacklog() {
  const recipient = await createPlayerWithPushToken(server);
  const { messageId } = await sendMessageTo(await server.createPlayer(), [recipient]);
  await server.waitForJobs();

  isPushServiceSlow = true;
  onTestFinished(() => {
    isPushServiceSlow = false;
    for (const resolvePush of pushResolvers) resolvePush([]);
  });
  for (let index = 0; index <= JOB_CONCURRENCY; index += 1)
    await enqueueJob(server.db, sendPushesJob, { kind: 'message', messageId, recipientIds: [recipient.id] });
  await vi.waitUntil(() => pushResolvers.length === JOB_CONCURRENCY, { timeout: 10_000 });
}

test('a sign-in code is mailed before the pushes that were queued earlier', async () => {
  await createPushBacklog();
  await server.anonymousApi.auth.sendEmailCode({ email: 'mara@example.com' });

  pushResolvers[0]([]);

  await expect.poll(() => mailedAddresses, { timeout: 10_000 }).toEqual(['mara@example.com']);
});
