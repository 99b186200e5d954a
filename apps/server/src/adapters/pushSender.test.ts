import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { Agent } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { createExpoPushSender } from './pushSender';

const SUBJECT = { kind: 'result', matchId: '00000000-0000-4000-8000-000000000001' } as const;

function createMessages(count) {
  return Array.from({ length: count }, (_value, index) => ({
    token: `ExponentPushToken[${index}]`,
    title: 'You won',
    body: 'Mara 2–0 Jonas',
    subject: SUBJECT,
  }));
}

function createExpoError(error) {
  return { status: 'error', message: 'ExponentPushToken[0] failed', details: { error } };
}

/** Runs the real SDK, with an agent that sends its requests to a loopback server instead of Expo's. */
async function setUpSender(getResponseData, { environment = {}, statusCode = 200, getErrors = () => undefined } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
    requests.push({ path: request.url, authorization: request.headers.authorization, body });
    response
      .writeHead(statusCode, { connection: 'close' })
      .end(JSON.stringify({ data: getResponseData(body), errors: getErrors(body) }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const origin = `http://127.0.0.1:${server.address().port}`;
  const agent = new Agent().compose((dispatch) => (options, handler) => dispatch({ ...options, origin }, handler));
  return { sender: createExpoPushSender(environment, agent), requests };
}

test('a push carries its subject as data and its kind as the Android channel', async () => {
  const { sender, requests } = await setUpSender(() => [{ status: 'ok', id: 'ticket-1' }]);

  await sender.sendPushes(createMessages(1));

  expect(requests).toMatchObject([
    {
      path: '/--/api/v2/push/send',
      body: [
        { to: 'ExponentPushToken[0]', title: 'You won', body: 'Mara 2–0 Jonas', data: SUBJECT, channelId: 'result' },
      ],
    },
  ]);
});

test('EXPO_ACCESS_TOKEN is sent as the bearer token', async () => {
  const { sender, requests } = await setUpSender(() => ({}), { environment: { EXPO_ACCESS_TOKEN: 'test-token' } });

  await sender.getReceipts(['ticket-1']);

  expect(requests).toMatchObject([{ authorization: 'Bearer test-token' }]);
});

test('250 pushes are sent in chunks of 100, and their tickets stay in order', async () => {
  const { sender, requests } = await setUpSender((chunk) => chunk.map(({ to }) => ({ status: 'ok', id: to })));
  const messages = createMessages(250);

  const tickets = await sender.sendPushes(messages);

  expect(requests.map(({ body }) => body.length)).toEqual([100, 100, 50]);
  expect(tickets).toEqual(messages.map(({ token }) => ({ status: 'accepted', id: token })));
});

test('a token of another Expo project does not stop the other pushes', async () => {
  const { sender } = await setUpSender((chunk) => chunk.map(({ to }) => ({ status: 'ok', id: to })), {
    getErrors: (chunk) => (chunk.length > 1 ? [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS' }] : undefined),
  });
  const messages = createMessages(2);

  expect(await sender.sendPushes(messages)).toEqual(messages.map(({ token }) => ({ status: 'accepted', id: token })));
});

test('a refused push to another Expo project does not reject, which would repeat the other pushes', async () => {
  const [ownMessage, foreignMessage] = createMessages(2);
  const { sender } = await setUpSender(() => [{ status: 'ok', id: 'ticket-1' }], {
    getErrors(chunk) {
      if (chunk.length > 1) return [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS' }];
      return chunk[0].to === foreignMessage.token ? [{ code: 'UNAUTHORIZED' }] : undefined;
    },
  });

  expect(await sender.sendPushes([ownMessage, foreignMessage])).toEqual([
    { status: 'accepted', id: 'ticket-1' },
    { status: 'failed', errorCode: 'UNAUTHORIZED' },
  ]);
});

test('only DeviceNotRegistered in a ticket means an unregistered token', async () => {
  const { sender } = await setUpSender(() => [
    createExpoError('DeviceNotRegistered'),
    createExpoError('InvalidCredentials'),
  ]);

  expect(await sender.sendPushes(createMessages(2))).toEqual([
    { status: 'unregistered' },
    { status: 'failed', errorCode: 'InvalidCredentials' },
  ]);
});

test('receipts are returned by ticket id, without those that are not ready', async () => {
  const { sender } = await setUpSender(() => ({
    first: { status: 'ok' },
    second: createExpoError('DeviceNotRegistered'),
  }));

  const receipts = await sender.getReceipts(['first', 'second', 'third']);

  expect(Object.fromEntries(receipts)).toEqual({ first: { status: 'delivered' }, second: { status: 'unregistered' } });
});

test('400 receipts are requested in chunks of 300', async () => {
  const { sender, requests } = await setUpSender(() => ({}));

  await sender.getReceipts(Array.from({ length: 400 }, (_value, index) => `ticket-${index}`));

  expect(requests.map(({ body }) => body.ids.length)).toEqual([300, 100]);
});

test('an outage of the push service rejects, so that the job is retried', async () => {
  const { sender } = await setUpSender(() => null, { statusCode: 503 });

  await expect(sender.sendPushes(createMessages(1))).rejects.toThrow('503');
});
