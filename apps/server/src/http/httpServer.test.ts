import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@table-tennis/contract';
import getPort from 'get-port';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { closeHttpServer, createHttpServer } from './httpServer';

const REQUESTS_PER_MINUTE = 20;
const metricsPort = await getPort({ host: '127.0.0.1' });
const server = await setUpTestServer({
  environment: { REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE), METRICS_PORT: String(metricsPort) },
});

async function createPlayerAtRequestLimit() {
  const player = await server.createPlayer();
  await Promise.all(Array.from({ length: REQUESTS_PER_MINUTE }, () => player.api.me.get()));
  return player;
}

test('the health check answers without a token', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('the OpenAPI document describes the routes and their fields', async () => {
  const document = await (await fetch(`${server.url}/v1/openapi.json`)).json();

  const { schema } = document.paths['/v1/matches/{matchId}/events'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['expectedSeq', 'events']);
});

test.each([
  { situation: 'malformed JSON', body: '{"email":', contentType: 'application/json', status: 400, code: 'BAD_REQUEST' },
  { situation: 'a missing body', body: '', contentType: 'application/json', status: 400, code: 'BAD_REQUEST' },
  {
    situation: 'a form',
    body: 'email=a@example.com',
    contentType: 'application/x-www-form-urlencoded',
    status: 415,
    code: 'UNSUPPORTED_MEDIA_TYPE',
  },
  {
    situation: 'an oversized body',
    body: ' '.repeat(LIMITS.requestBodyBytes + 1),
    contentType: 'application/json',
    status: 413,
    code: 'PAYLOAD_TOO_LARGE',
  },
])('$situation answers $status $code', async ({ body, contentType, status, code }) => {
  const response = await fetch(`${server.url}/v1/auth/email-codes`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });

  expect({ status: response.status, code: (await response.json()).code }).toEqual({ status, code });
});

test('an unknown route answers in the error format of the API', async () => {
  expect(await (await fetch(`${server.url}/v1/unknown`)).json()).toMatchObject({ status: 404, code: 'NOT_FOUND' });
});

test('a request past REQUESTS_PER_MINUTE is refused', async () => {
  const player = await createPlayerAtRequestLimit();

  await expect(player.api.me.get()).rejects.toMatchObject({
    status: 429,
    data: { retryAfterSeconds: expect.any(Number) },
  });
});

test("one caller's requests do not count against another caller", async () => {
  await createPlayerAtRequestLimit();
  const otherPlayer = await server.createPlayer();

  expect(await otherPlayer.api.me.get()).toMatchObject({ id: otherPlayer.id });
});

test('closing the server drops a request whose body never arrives', async () => {
  const app = createHttpServer(server.context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const stalledRequest = request(`${url}/v1/auth/email-codes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  const requestError = once(stalledRequest, 'error');
  stalledRequest.flushHeaders();
  await once(app.server, 'request');

  await closeHttpServer(app, 0);

  expect(await requestError).toMatchObject([{ code: 'ECONNRESET' }]);
});

test('metrics are served on their own port only', async () => {
  await (await server.createPlayer()).api.me.get();

  expect(await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text()).toContain('route="me.get"');
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});
