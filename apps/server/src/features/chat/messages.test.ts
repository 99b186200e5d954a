import { randomUUID } from 'node:crypto';
import { CHAT_LIMITS, LIMITS } from '@table-tennis/contract';
import { describe, expect, test } from 'vitest';
import { createDirectChat, createGroupChat, listContents, listTexts, sendText } from '../../../test/chat';
import { buildMatchInput, playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';
import { MESSAGE_LIMIT } from './sendMessage';

const server = await setUpTestServer();

describe('sending', () => {
  test('concurrent repeats of a request store one message', async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    const messageId = randomUUID();

    await Promise.all([1, 2, 3, 4].map(() => sendText(mara, conversationId, 'Hi', messageId)));

    expect(await listTexts(lena, conversationId)).toEqual(['Hi']);
  });

  test('concurrent messages get consecutive seq values', async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);

    const messages = await Promise.all(
      [mara, lena, mara, lena].map((sender) => sendText(sender, conversationId, 'Hi')),
    );

    expect(messages.map(({ seq }) => seq).sort()).toEqual([1, 2, 3, 4]);
  });

  test("another sender's messageId is refused", async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    const { id } = await sendText(mara, conversationId, 'Hi');

    await expect(sendText(lena, conversationId, 'Hello', id)).rejects.toMatchObject({ code: 'MESSAGE_ID_IN_USE' });
  });

  test('the length limit counts characters', async () => {
    const { mara, conversationId } = await createDirectChat(server);
    const body = '🏓'.repeat(CHAT_LIMITS.messageMaxLength);

    expect((await sendText(mara, conversationId, body)).content).toEqual({ kind: 'text', body });
  });

  test.each([
    ['blank', ' \n '],
    ['too long', 'x'.repeat(CHAT_LIMITS.messageMaxLength + 1)],
    ['a null character', 'a\u0000b'],
    ['an unpaired surrogate', '\ud83c'],
  ])('a body that is %s is refused', async (_description, body) => {
    const { mara, conversationId } = await createDirectChat(server);

    await expect(sendText(mara, conversationId, body)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  test('a message past the rate limit is refused', async () => {
    const { mara, conversationId } = await createDirectChat(server);
    await Promise.all(
      Array.from({ length: MESSAGE_LIMIT.maxCount }, () => server.context.rateLimiter.consume(MESSAGE_LIMIT, mara.id)),
    );

    await expect(sendText(mara, conversationId, 'Hi')).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });

  test("a member on another instance receives the message's id and not its body", async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    const socket = await openTestSocket(await server.startInstance(), lena.token);
    await socket.subscribeTo(`conversation:${conversationId}`);

    const { id: messageId } = await sendText(mara, conversationId, 'Hi');

    expect(await socket.waitForPayload('messageUpdated')).toEqual({
      type: 'messageUpdated',
      conversationId,
      messageId,
    });
  });
});

test('a message that arrives between two pages shifts neither', async () => {
  const { mara, conversationId } = await createDirectChat(server);
  for (let index = 0; index < LIMITS.pageSize + 2; index += 1) await sendText(mara, conversationId, 'Hi');
  const { nextCursor } = await mara.api.chat.listMessages({ conversationId });
  await sendText(mara, conversationId, 'Hi');

  const secondPage = await mara.api.chat.listMessages({ conversationId, cursor: nextCursor });

  expect(secondPage).toMatchObject({ messages: [{ seq: 2 }, { seq: 1 }], nextCursor: null });
});

describe('a player outside the conversation', () => {
  test.each(['getConversation', 'listMessages', 'getMessage', 'markRead', 'answerProposal'])(
    'gets NOT_FOUND from %s',
    async (route) => {
      const { mara, conversationId } = await createDirectChat(server);
      const { id: messageId } = await sendText(mara, conversationId, 'Hi');
      const nonMember = await server.createPlayer();

      const request = nonMember.api.chat[route]({ conversationId, messageId, seq: 1, answer: 'accepted' });

      await expect(request).rejects.toMatchObject({ code: 'NOT_FOUND' });
    },
  );

  test('cannot send to it', async () => {
    const { conversationId } = await createDirectChat(server);
    const nonMember = await server.createPlayer();

    await expect(sendText(nonMember, conversationId, 'Hi')).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('cannot subscribe to it', async () => {
    const { conversationId } = await createDirectChat(server);
    const socket = await openTestSocket(server, (await server.createPlayer()).token);

    expect(await socket.subscribeTo(`conversation:${conversationId}`)).toMatchObject({ type: 'subscriptionRejected' });
  });

  test('cannot post a match card to it', async () => {
    const { mara, conversationId } = await createDirectChat(server);

    await startMatch(await server.createPlayer(), mara, { conversationId });

    expect(await listContents(mara, conversationId)).toEqual([]);
  });
});

describe('match cards', () => {
  test('a repeated match creation posts one card', async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    const input = buildMatchInput(mara, lena, { conversationId });

    await Promise.all([mara.api.matches.create(input), mara.api.matches.create(input)]);

    expect(await listContents(lena, conversationId)).toMatchObject([{ kind: 'match', isParticipant: true }]);
  });

  test('the card holds the live score', async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);

    await startMatch(mara, lena, { conversationId, points: 'AAB' });

    expect(await listContents(lena, conversationId)).toMatchObject([{ status: 'live', games: [{ a: 2, b: 1 }] }]);
  });

  test('a member who does not play sees the result without rating changes', async () => {
    const { mara, lena, jonas, conversationId } = await createGroupChat(server);

    await playMatch(mara, lena, { conversationId });

    expect(await listContents(jonas, conversationId)).toMatchObject([
      { isParticipant: false, winningSide: 'A', sideA: [{ name: 'Mara Keller', ratingChange: null }] },
    ]);
  });

  test('a member who does not play has no access to the match', async () => {
    const { mara, lena, jonas, conversationId } = await createGroupChat(server);

    const { matchId } = await startMatch(mara, lena, { conversationId });

    await expect(jonas.api.matches.get({ matchId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});
