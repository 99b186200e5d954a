import { beforeEach, expect, test } from 'vitest';
import { sendMessageTo } from '../../../test/chat';
import { createPlayerWithPushToken, createPushToken, getPushesTo } from '../../../test/notifications';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { DAY_MS } from '../../time';
import { createSession } from '../auth/sessions';
import { checkPushReceiptsJob } from './jobs';
import { RECEIPT_DELAY_MS } from './pushReceipts';

const server = await setUpTestServer();

let sender;
let recipient;
beforeEach(async () => {
  sender = await server.createPlayer();
  recipient = await createPlayerWithPushToken(server);
});

async function countTokenRows(table) {
  await server.waitForJobs();
  return (await server.db.selectFrom(table).selectAll().where('token', '=', recipient.pushToken).execute()).length;
}

async function checkReceiptsAfter(durationMs) {
  await server.waitForJobs();
  server.clock.advanceBy(durationMs);
  await checkPushReceiptsJob.run(server.context);
}

test('each signed-in phone of a user gets the push', async () => {
  const secondToken = createPushToken();
  const secondSession = await createSession(server.context, recipient.id);
  await server.createApi(secondSession.token).notifications.savePushToken({ token: secondToken });

  await sendMessageTo(sender, [recipient]);

  expect(await recipient.getPushes()).toHaveLength(1);
  expect(await getPushesTo(server, secondToken)).toHaveLength(1);
});

test('a new token replaces the previous one of its session', async () => {
  await recipient.api.notifications.savePushToken({ token: createPushToken() });

  expect(await countTokenRows('pushTokens')).toBe(0);
});

test('concurrent registrations of one session all succeed', async () => {
  const registrations = Array.from({ length: 4 }, () =>
    recipient.api.notifications.savePushToken({ token: createPushToken() }),
  );

  await expect(Promise.all(registrations)).resolves.toHaveLength(4);
});

test('signing out deletes the token', async () => {
  await recipient.api.auth.deleteSession();

  expect(await countTokenRows('pushTokens')).toBe(0);
});

test('a token moves to the next user who signs in on the phone', async () => {
  const nextUser = await server.createPlayer();
  await nextUser.api.notifications.savePushToken({ token: recipient.pushToken });

  await sendMessageTo(sender, [recipient], { body: 'For the previous user' });
  await sendMessageTo(sender, [nextUser], { body: 'For the next user' });

  expect(await recipient.getPushes()).toMatchObject([{ body: 'For the next user' }]);
});

test.each([
  ['no characters', ''],
  ['no prefix', 'abc'],
  ['an empty id', 'ExponentPushToken[]'],
  ['a null character', 'ExponentPushToken[\u0000]'],
  ['an id of 201 characters', `ExponentPushToken[${'a'.repeat(201)}]`],
])('a token with %s is refused', async (_description, token) => {
  await expect(recipient.api.notifications.savePushToken({ token })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test('a token that a ticket reports as unregistered is deleted', async () => {
  server.fakes.pushSender.unregisterToken(recipient.pushToken, 'ticket');

  await sendMessageTo(sender, [recipient]);

  expect(await countTokenRows('pushTokens')).toBe(0);
});

test('a token that only a receipt reports as unregistered is deleted by the later job', async () => {
  server.fakes.pushSender.unregisterToken(recipient.pushToken, 'receipt');
  await sendMessageTo(sender, [recipient]);
  expect(await countTokenRows('pushTokens')).toBe(1);

  await checkReceiptsAfter(RECEIPT_DELAY_MS);

  expect(await countTokenRows('pushTokens')).toBe(0);
});

test('a token that was registered again after the failed push is kept', async () => {
  server.fakes.pushSender.unregisterToken(recipient.pushToken, 'receipt');
  await sendMessageTo(sender, [recipient]);
  await server.waitForJobs();
  server.clock.advanceBy(1_000);
  await recipient.api.notifications.savePushToken({ token: recipient.pushToken });

  await checkReceiptsAfter(RECEIPT_DELAY_MS);

  expect(await countTokenRows('pushTokens')).toBe(1);
});

test('a receipt of delivery deletes the ticket and keeps the token', async () => {
  await sendMessageTo(sender, [recipient]);

  await checkReceiptsAfter(RECEIPT_DELAY_MS);

  expect(await countTokenRows('pushTickets')).toBe(0);
  expect(await countTokenRows('pushTokens')).toBe(1);
});

test.each([
  { ageMs: RECEIPT_DELAY_MS, expectedCount: 1 },
  { ageMs: DAY_MS + 1, expectedCount: 0 },
])('after $ageMs ms without a receipt, $expectedCount tickets remain', async ({ ageMs, expectedCount }) => {
  await server.db
    .insertInto('pushTickets')
    .values({ id: recipient.id, token: recipient.pushToken, sentAt: server.clock.getNow() })
    .execute();

  await checkReceiptsAfter(ageMs);

  expect(await countTokenRows('pushTickets')).toBe(expectedCount);
});
