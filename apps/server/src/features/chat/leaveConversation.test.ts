import { expect, test } from 'vitest';
import {
  createDirectChat,
  createGroupChat,
  listContents,
  listConversations,
  listTexts,
  openChat,
  sendProposal,
  sendText,
} from '../../../test/chat';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

const leaveChat = (player, conversationId) => player.api.chat.leaveConversation({ conversationId });

/** Lena writes to Mara and Jonas, then leaves. */
async function createGroupWithDeparture() {
  const chat = await createGroupChat(server);
  await sendText(chat.lena, chat.conversationId, 'Goodbye');
  await leaveChat(chat.lena, chat.conversationId);
  return chat;
}

test("a later message does not put the group back into the former member's list", async () => {
  const { mara, lena, conversationId } = await createGroupWithDeparture();

  await sendText(mara, conversationId, 'Come back');

  expect(await listConversations(lena)).toEqual([]);
});

test('a former member cannot read the group', async () => {
  const { lena, conversationId } = await createGroupWithDeparture();

  await expect(listTexts(lena, conversationId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("the others see the departure and the earlier messages under the former member's name", async () => {
  const { mara, conversationId } = await createGroupWithDeparture();

  expect((await mara.api.chat.listMessages({ conversationId })).messages).toMatchObject([
    { senderName: 'Lena Roth', content: { kind: 'departure' } },
    { senderName: 'Lena Roth', content: { body: 'Goodbye' } },
  ]);
});

test('the original players get a new conversation', async () => {
  const { mara, lena, jonas } = await createGroupWithDeparture();

  expect(await listTexts(lena, await openChat(lena, mara, jonas))).toEqual([]);
});

test("only the former member's open proposal is cancelled", async () => {
  const { mara, lena, jonas, conversationId } = await createGroupChat(server);
  for (const sender of [lena, jonas])
    await sendProposal(sender, conversationId, { proposalAt: '2027-01-21T18:00:00Z' });

  await leaveChat(lena, conversationId);

  expect(await listContents(mara, conversationId)).toMatchObject([
    { state: 'cancelled' },
    { state: 'open' },
    { kind: 'departure' },
  ]);
});

test('a group without messages stays unlisted', async () => {
  const { mara, lena, conversationId } = await createGroupChat(server);

  await leaveChat(mara, conversationId);

  expect(await listConversations(lena)).toEqual([]);
});

test('the group is deleted when its last two members leave at the same moment', async () => {
  const { mara, jonas, conversationId } = await createGroupWithDeparture();

  await Promise.all([leaveChat(mara, conversationId), leaveChat(jonas, conversationId)]);

  expect(await server.db.selectFrom('conversations').select('id').where('id', '=', conversationId).execute()).toEqual(
    [],
  );
});

test('a direct conversation cannot be left', async () => {
  const { mara, conversationId } = await createDirectChat(server);

  await expect(leaveChat(mara, conversationId)).rejects.toMatchObject({ code: 'LEAVE_NOT_ALLOWED' });
});

test('a direct conversation with a deleted user can be left', async () => {
  const { mara, lena, conversationId } = await createDirectChat(server);
  await sendText(lena, conversationId, 'Goodbye');
  await lena.api.account.delete();

  await leaveChat(mara, conversationId);

  expect(await listConversations(mara)).toEqual([]);
});
