import { LIMITS } from '@table-tennis/contract';
import { describe, expect, test } from 'vitest';
import { createDirectChat, createGroupChat, listConversations, openChat, sendText } from '../../../test/chat';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

test('a conversation without messages is not listed', async () => {
  const { lena } = await createDirectChat(server);

  expect(await listConversations(lena)).toEqual([]);
});

test('the conversation with the latest message comes first', async () => {
  const { mara, lena, conversationId: groupId } = await createGroupChat(server);
  await sendText(lena, groupId, 'Earlier');
  server.clock.advanceBy(1_000);
  await sendText(lena, await openChat(mara, lena), 'Later');

  const conversations = await listConversations(mara);

  expect(conversations.map(({ lastMessage }) => lastMessage.excerpt)).toEqual(['Later', 'Earlier']);
});

test('pages hold each conversation once, also if their times are equal', async () => {
  const mara = await server.createPlayer();
  const expectedIds = [];
  for (let index = 0; index < LIMITS.pageSize + 2; index += 1) {
    const sender = await server.createPlayer();
    expectedIds.push((await sendText(sender, await openChat(sender, mara), 'Hi')).conversationId);
  }

  const firstPage = await mara.api.chat.listConversations({});
  const secondPage = await mara.api.chat.listConversations({ cursor: firstPage.nextCursor });

  const ids = [...firstPage.conversations, ...secondPage.conversations].map(({ id }) => id);
  expect(ids.sort()).toEqual(expectedIds.sort());
});

describe('unread counts', () => {
  test("others' messages count and own messages do not", async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    for (const sender of [lena, mara, lena]) await sendText(sender, conversationId, 'Hi');

    expect(await listConversations(mara)).toMatchObject([{ unreadCount: 2 }]);
  });

  test.each([
    { readSeqs: [2], expectedCount: 2 },
    { readSeqs: [3, 1], expectedCount: 1 },
    { readSeqs: [1_000], expectedCount: 1 },
  ])('marking $readSeqs of 3 messages, then a fourth, leaves $expectedCount', async ({ readSeqs, expectedCount }) => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    for (const body of ['1', '2', '3']) await sendText(lena, conversationId, body);

    for (const seq of readSeqs) await mara.api.chat.markRead({ conversationId, seq });
    await sendText(lena, conversationId, '4');

    expect(await mara.api.chat.getUnreadCount()).toEqual({ unreadCount: expectedCount });
  });
});
