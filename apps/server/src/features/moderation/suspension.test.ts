import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createDirectChat, listTexts, sendText } from '../../../test/chat';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';
import { deleteAccount } from '../account/deleteAccount';
import { parseModerationCommand, runModerationCommand } from './commands';
import { deleteExpiredSignInBansJob, SIGN_IN_BAN_DURATION_MS } from './signInBans';

const server = await setUpTestServer();
const { auth } = server.anonymousApi;

function runCommand(...args: string[]) {
  return runModerationCommand(server.context, parseModerationCommand(args));
}

describe("a suspended user's conversation", () => {
  async function suspendSender() {
    const chat = await createDirectChat(server);
    await sendText(chat.lena, chat.conversationId, 'An insult');
    await runCommand('suspend', chat.lena.id);
    return chat;
  }

  test('is hidden', async () => {
    const { mara, conversationId } = await suspendSender();

    await expect(listTexts(mara, conversationId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('returns when the suspension is lifted', async () => {
    const { mara, lena, conversationId } = await suspendSender();

    await runCommand('unsuspend', lena.id);

    expect(await listTexts(mara, conversationId)).toEqual(['An insult']);
  });

  test("is reported as changed to the other member's phone", async () => {
    const { mara, lena } = await createDirectChat(server);
    const socket = await openTestSocket(server, mara.token);
    await socket.subscribeTo(`user:${mara.id}`);

    await runCommand('suspend', lena.id);

    expect(await socket.waitForPayload('visiblePlayersChanged')).toEqual({ type: 'visiblePlayersChanged' });
  });
});

describe('after a suspended account is deleted', () => {
  async function signInWithEmail(email: string) {
    await auth.sendEmailCode({ email });
    const { code } = await server.getLatestMail(email);
    return auth.createSession({ provider: 'email', email, code });
  }

  function signInWithGoogle(email: string) {
    return auth.createSession({ provider: 'google', identityToken: `fake.${randomUUID()}.${email}` });
  }

  async function suspendAndDeletePlayer(player) {
    await runCommand('suspend', player.id);
    await deleteAccount(server.context, player.id);
    return player;
  }

  test.each([
    ['a mailed code', signInWithEmail],
    ['Google', signInWithGoogle],
  ])('its address cannot register with %s', async (_method, signIn) => {
    const { email } = await suspendAndDeletePlayer(await server.createPlayer());

    await expect(signIn(email)).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
  });

  test('its Google identity cannot register, also if the account had no address', async () => {
    const player = await server.createPlayer();
    await signInWithGoogle(player.email);
    await server.db.updateTable('users').set({ email: null }).where('id', '=', player.id).execute();

    await suspendAndDeletePlayer(player);

    await expect(signInWithGoogle(player.email)).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
  });

  test('the ban does not hold the address', async () => {
    const { id, email } = await suspendAndDeletePlayer(await server.createPlayer());

    const ban = await server.db.selectFrom('signInBans').selectAll().where('userId', '=', id).executeTakeFirstOrThrow();

    expect(Object.values(ban).join()).not.toContain(email);
  });

  test('unsuspend lets the address register', async () => {
    const { id, email } = await suspendAndDeletePlayer(await server.createPlayer());

    await runCommand('unsuspend', id);

    expect(await signInWithGoogle(email)).toMatchObject({ displayName: null });
  });

  test.each([
    [SIGN_IN_BAN_DURATION_MS - 1, 'rejected'],
    [SIGN_IN_BAN_DURATION_MS, 'fulfilled'],
  ])('a registration %i ms later is %s', async (elapsedMs, expectedStatus) => {
    const { email } = await suspendAndDeletePlayer(await server.createPlayer());

    server.clock.advanceBy(elapsedMs);
    await deleteExpiredSignInBansJob.run(server.context);

    expect(await Promise.allSettled([signInWithGoogle(email)])).toMatchObject([{ status: expectedStatus }]);
  });
});
