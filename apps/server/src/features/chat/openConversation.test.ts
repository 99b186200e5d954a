import { describe, expect, test } from 'vitest';
import { createDirectChat, listConversations, listTexts, openChat, sendText } from '../../../test/chat';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { NEW_CONVERSATION_LIMIT } from './openConversation';

const server = await setUpTestServer();

/** Mara has opened her conversation with Lena, and may open no new one. */
async function exhaustNewConversationLimit() {
  const chat = await createDirectChat(server);
  for (let index = 1; index < NEW_CONVERSATION_LIMIT.maxCount; index += 1)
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
