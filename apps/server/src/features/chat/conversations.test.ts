import { LIMITS } from '@table-tennis/contract';
import { describe, expect, test } from 'vitest';
import {
  createDirectChat,
  createGroupChat,
  listContents,
  listTexts,
  openChat,
  sendProposal,
  sendText,
} from '../../../test/chat';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { suspendUser } from '../moderation/suspension';
import { NEW_CONVERSATION_LIMIT } from './openConversation';

const server = await setUpTestServer();

async function listConversations(player) {
  return (await player.api.chat.listConversations({})).conversations;
}

function deleteUser(player) {
  return server.db.deleteFrom('users').where('id', '=', player.id).execute();
}

describe('opening', () => {
  /** Mara has opened her conversation with Lena, and may open no new one. */
  async function exhaustNewConversationLimit() {
    const chat = await createDirectChat(server);
    for (let count = 1; count < NEW_CONVERSATION_LIMIT.maxCount; count++)
      await server.context.rateLimiter.consume(NEW_CONVERSATION_LIMIT, chat.mara.id);
    return chat;
  }

  test('two players who open their conversation at the same moment get the same one', async () => {
    const [mara, lena] = await Promise.all([server.createPlayer(), server.createPlayer()]);

    const [firstId, secondId] = await Promise.all([openChat(mara, lena), openChat(lena, mara)]);

    expect(firstId).toBe(secondId);
  });

  test('an added player does not see the earlier messages', async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    const jonas = await server.createPlayer();
    await sendText(mara, conversationId, 'Private');

    const groupId = await openChat(mara, lena, jonas);

    expect(await listTexts(jonas, groupId)).toEqual([]);
  });

  test('a conversation of five is refused', async () => {
    const [mara, ...others] = await Promise.all(Array.from({ length: 5 }, () => server.createPlayer()));

    await expect(openChat(mara, ...others)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  test('a conversation with oneself is refused', async () => {
    const mara = await server.createPlayer();

    await expect(openChat(mara, mara)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  test('past the rate limit, a new conversation is refused', async () => {
    const { mara } = await exhaustNewConversationLimit();

    await expect(openChat(mara, await server.createPlayer())).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });

  test('past the rate limit, an existing conversation still opens', async () => {
    const { mara, lena, conversationId } = await exhaustNewConversationLimit();

    expect(await openChat(mara, lena)).toBe(conversationId);
  });
});

describe('coaching requests', () => {
  test('the coach sees the conversation marked', async () => {
    const [mara, coach] = await Promise.all([server.createPlayer(), server.createPlayer({ tier: 'pro' })]);
    const profile = { specialisations: ['serve'], bio: '', rateNote: '', isActive: true, latitude: 48, longitude: 11 };
    await server.db
      .insertInto('coachProfiles')
      .values({ ...profile, userId: coach.id })
      .execute();

    const { id } = await mara.api.chat.openConversation({ userIds: [coach.id], isCoachingRequest: true });
    await sendText(mara, id, 'Can you help with my serve?');

    expect(await listConversations(coach)).toMatchObject([{ coachId: coach.id }]);
  });

  test('a request to a player who is no coach opens an ordinary conversation', async () => {
    const { mara, lena } = await createDirectChat(server);

    const conversation = await mara.api.chat.openConversation({ userIds: [lena.id], isCoachingRequest: true });

    expect(conversation.coachId).toBeNull();
  });
});

describe('list', () => {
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
    for (let count = 0; count < LIMITS.pageSize + 2; count++) {
      const sender = await server.createPlayer();
      expectedIds.push((await sendText(sender, await openChat(sender, mara), 'Hi')).conversationId);
    }

    const firstPage = await mara.api.chat.listConversations({});
    const secondPage = await mara.api.chat.listConversations({ cursor: firstPage.nextCursor });

    const ids = [...firstPage.conversations, ...secondPage.conversations].map(({ id }) => id);
    expect(ids.sort()).toEqual(expectedIds.sort());
  });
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

describe('leaving', () => {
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
    await deleteUser(lena);

    await leaveChat(mara, conversationId);

    expect(await listConversations(mara)).toEqual([]);
  });
});

describe('account deletion', () => {
  test("the user's messages stay, without a sender", async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    await sendText(lena, conversationId, 'Goodbye');

    await deleteUser(lena);

    const { messages } = await mara.api.chat.listMessages({ conversationId });
    expect(messages).toMatchObject([{ senderId: null, content: { body: 'Goodbye' } }]);
  });

  test('a message to a deleted user is refused', async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);

    await deleteUser(lena);

    await expect(sendText(mara, conversationId, 'Hello?')).rejects.toMatchObject({ code: 'CONVERSATION_CLOSED' });
  });

  describe.each([
    ['blocked', ({ mara, lena }) => mara.api.blocks.create({ userId: lena.id })],
    ['suspended', ({ lena }) => suspendUser(server.context, lena.id)],
  ])('of a %s user', (_state, hideLena) => {
    async function deleteHiddenSender(chat) {
      await sendText(chat.mara, chat.conversationId, 'Hello');
      await sendText(chat.lena, chat.conversationId, 'An insult');
      await hideLena(chat);
      await deleteUser(chat.lena);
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

  test("one member's block does not hide the user's messages from another member", async () => {
    const { mara, lena, jonas, conversationId } = await createGroupChat(server);
    await sendText(lena, conversationId, 'Goodbye');
    await mara.api.blocks.create({ userId: lena.id });

    await deleteUser(lena);

    expect(await listTexts(jonas, conversationId)).toEqual(['Goodbye']);
  });

  test('the messages are deleted with the last member', async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    const { id } = await sendText(lena, conversationId, 'Goodbye');

    await deleteUser(mara);
    await deleteUser(lena);

    expect(await server.db.selectFrom('messages').select('id').where('id', '=', id).execute()).toEqual([]);
  });
});
