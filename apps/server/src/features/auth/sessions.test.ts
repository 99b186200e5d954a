import { UNAUTHORIZED_CLOSE_CODE } from '@table-tennis/contract';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';
import { DAY_MS } from '../../time';

const server = await setUpTestServer();

test('a session expires after 90 days without a renewal', async () => {
  const { api } = await server.createPlayer();
  server.clock.advanceBy(90 * DAY_MS);

  await expect(api.me.get()).rejects.toMatchObject({ status: 401 });
});

test('a renewed session outlasts its first token', async () => {
  const player = await server.createPlayer();
  server.clock.advanceBy(80 * DAY_MS);
  const { token } = await player.api.auth.renewSession();
  server.clock.advanceBy(80 * DAY_MS);

  expect(await server.createApi(token).me.get()).toMatchObject({ id: player.id });
});

test('sign-out revokes the token at once', async () => {
  const { api } = await server.createPlayer();

  await api.auth.deleteSession();

  await expect(api.me.get()).rejects.toMatchObject({ status: 401 });
});

test("sign-out closes the session's socket on another instance", async () => {
  const player = await server.createPlayer();
  const socket = await openTestSocket(await server.startInstance(), player.token);

  await player.api.auth.deleteSession();

  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('a token signed with another key is refused', async () => {
  const { token } = await server.createPlayer();
  const forgedToken = await new SignJWT(decodeJwt(token)).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));

  await expect(server.createApi(forgedToken).me.get()).rejects.toMatchObject({ status: 401 });
});

test('an unsigned token is refused', async () => {
  const { token } = await server.createPlayer();

  await expect(server.createApi(new UnsecuredJWT(decodeJwt(token)).encode()).me.get()).rejects.toMatchObject({
    status: 401,
  });
});
