import { describe, expect, test } from 'vitest';
import { createDirectChat, createGroupChat, listConversations, listTexts, sendText } from '../../../test/chat';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { deleteAccount } from '../account/deleteAccount';
import { suspendUser } from '../moderation/suspension';

const server = await setUpTestServer();

test("a deleted user's messages stay, without a sender", async () => {
  const { mara, lena, conversationId } = await createDirectChat(server);
  await sendText(lena, conversationId, 'Goodbye');

  await lena.api.account.delete();

  const { messages } = await mara.api.chat.listMessages({ conversationId });
  expect(messages).toMatchObject([{ senderId: null, content: { body: 'Goodbye' } }]);
});

test('a message to a deleted user is refused', async () => {
  const { mara, lena, conversationId } = await createDirectChat(server);

  await lena.api.account.delete();

  await expect(sendText(mara, conversationId, 'Hello?')).rejects.toMatchObject({ code: 'CONVERSATION_CLOSED' });
});

describe.each([
  ['blocked', ({ mara, lena }) => mara.api.blocks.create({ userId: lena.id })],
  ['suspended', ({ lena }) => suspendUser(server.context, lena.id)],
])('after a %s user is deleted', (_state, hideSender) => {
  async function deleteHiddenSender(chat) {
    await sendText(chat.mara, chat.conversationId, 'Hello');
    await sendText(chat.lena, chat.conversationId, 'An insult');
    await hideSender(chat);
    await deleteAccount(server.context, chat.lena.id);
  }

  test('the direct conversation does not come back', async () => {
    const chat = await createDirectChat(server);

    await deleteHiddenSender(chat);

    expect(await listConversations(chat.mara)).toEqual([]);
  });

  test('their group messages stay hidden', async () => {
    const chat = await createGroupChat(server);

    await deleteHiddenSender(chat);

    expect(await listTexts(chat.mara, chat.conversationId)).toEqual(['Hello']);
  });
});

test("one member's block does not hide a deleted user's messages from another member", async () => {
  const { mara, lena, jonas, conversationId } = await createGroupChat(server);
  await sendText(lena, conversationId, 'Goodbye');
  await mara.api.blocks.create({ userId: lena.id });

  await lena.api.account.delete();

  expect(await listTexts(jonas, conversationId)).toEqual(['Goodbye']);
});

test('the messages are deleted with the last member', async () => {
  const { mara, lena, conversationId } = await createDirectChat(server);
  const { id } = await sendText(lena, conversationId, 'Goodbye');

  await mara.api.account.delete();
  await lena.api.account.delete();

  expect(await server.db.selectFrom('messages').select('id').where('id', '=', id).execute()).toEqual([]);
});
