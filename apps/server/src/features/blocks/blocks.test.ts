import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createListedPlayer, GEOHASH, POSITION } from '../../../test/access/fixture';
import { createDirectChat, createGroupChat, listTexts, openChat, sendText } from '../../../test/chat';
import { buildMatchInput } from '../../../test/matches';
import { createPlayerWithPushToken } from '../../../test/notifications';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';

const server = await setUpTestServer();

describe.each([
  ['the blocker', 'mara', 'lena'],
  ['the blocked player', 'lena', 'mara'],
])('%s', (_role, viewerKey, otherKey) => {
  /** The other player has sent a message, then Mara blocks Lena. */
  async function createChatWithBlock(createChat) {
    const chat = await createChat(server);
    await sendText(chat[otherKey], chat.conversationId, 'Before the block');
    await chat.mara.api.blocks.create({ userId: chat.lena.id });
    return { ...chat, viewer: chat[viewerKey], other: chat[otherKey] };
  }

  test.each([
    ['search', (viewer, other) => viewer.api.players.search({ query: other.displayName })],
    ['nearby players', (viewer) => viewer.api.discover.listPlayers({ geohash: GEOHASH, ratingRange: 'any' })],
    ['nearby coaches', (viewer) => viewer.api.coaches.listNearby(POSITION)],
    ['a profile', (viewer, other) => viewer.api.profiles.get({ userId: other.id }).catch((error) => error.code)],
    ['a new match', (viewer, other) => viewer.api.matches.create(buildMatchInput(viewer, other))],
  ])('no longer sees the other in %s', async (_feature, fetchResponse) => {
    const players = { mara: await createListedPlayer(server), lena: await createListedPlayer(server) };
    const [viewer, other] = [players[viewerKey], players[otherKey]];
    const responseBefore = await fetchResponse(viewer, other);

    await players.mara.api.blocks.create({ userId: players.lena.id });

    expect(JSON.stringify(responseBefore)).toContain(other.displayName);
    expect(JSON.stringify(await fetchResponse(viewer, other))).not.toContain(other.displayName);
  });

  test("gets no push for the other's message in a shared group", async () => {
    const players = { mara: await createPlayerWithPushToken(server), lena: await createPlayerWithPushToken(server) };
    const jonas = await server.createPlayer();
    const conversationId = await openChat(jonas, players.mara, players.lena);
    await players.mara.api.blocks.create({ userId: players.lena.id });

    await sendText(players[otherKey], conversationId, 'After the block');
    await sendText(jonas, conversationId, 'From Jonas');

    expect(await players[viewerKey].getPushes()).toMatchObject([{ body: 'From Jonas' }]);
  });

  test('no longer has the conversation in the list', async () => {
    const { viewer } = await createChatWithBlock(createDirectChat);

    expect((await viewer.api.chat.listConversations({})).conversations).toEqual([]);
  });

  test('has no unread message from the other', async () => {
    const { viewer } = await createChatWithBlock(createGroupChat);

    expect(await viewer.api.chat.getUnreadCount()).toEqual({ unreadCount: 0 });
  });

  test('cannot write to the other', async () => {
    const { viewer, conversationId } = await createChatWithBlock(createDirectChat);

    await expect(sendText(viewer, conversationId, 'Hi')).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('cannot start a group with the other', async () => {
    const { viewer, other } = await createChatWithBlock(createDirectChat);

    await expect(openChat(viewer, other, await server.createPlayer())).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  async function createGroupWithMessagesAfterBlock() {
    const chat = await createChatWithBlock(createGroupChat);
    await sendText(chat.jonas, chat.conversationId, 'From Jonas');
    await sendText(chat.other, chat.conversationId, 'After the block');
    return chat;
  }

  test('has a shared group listed without the other', async () => {
    const { viewer, jonas } = await createGroupWithMessagesAfterBlock();

    const { conversations } = await viewer.api.chat.listConversations({});

    expect(conversations).toMatchObject([
      { otherMembers: [{ userId: jonas.id }], lastMessage: { senderId: jonas.id } },
    ]);
  });

  test("does not see the other's messages in a shared group", async () => {
    const { viewer, conversationId } = await createGroupWithMessagesAfterBlock();

    expect(await listTexts(viewer, conversationId)).toEqual(['From Jonas']);
  });

  test('is told to discard cached players, without a name', async () => {
    const chat = await createDirectChat(server);
    const socket = await openTestSocket(server, chat[viewerKey].token);
    await socket.subscribeTo(`user:${chat[viewerKey].id}`);

    await chat.mara.api.blocks.create({ userId: chat.lena.id });

    expect(await socket.waitForPayload('visiblePlayersChanged')).toEqual({ type: 'visiblePlayersChanged' });
  });
});

test('a repeated block is listed once', async () => {
  const { mara, lena } = await createDirectChat(server);

  await mara.api.blocks.create({ userId: lena.id });
  await mara.api.blocks.create({ userId: lena.id });

  expect((await mara.api.blocks.list()).players).toMatchObject([{ displayName: 'Lena Roth' }]);
});

test("the blocked player's list does not reveal the block", async () => {
  const { mara, lena } = await createDirectChat(server);

  await mara.api.blocks.create({ userId: lena.id });

  expect((await lena.api.blocks.list()).players).toEqual([]);
});

test('unblocking restores the conversation', async () => {
  const { mara, lena, conversationId } = await createDirectChat(server);
  await sendText(lena, conversationId, 'Hi');
  await mara.api.blocks.create({ userId: lena.id });

  await mara.api.blocks.delete({ userId: lena.id });

  expect(await listTexts(mara, conversationId)).toEqual(['Hi']);
});

test('the blocked player cannot lift the block', async () => {
  const { mara, lena } = await createDirectChat(server);
  await mara.api.blocks.create({ userId: lena.id });

  await lena.api.blocks.delete({ userId: mara.id });

  await expect(openChat(lena, mara)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('blocking oneself is refused', async () => {
  const mara = await server.createPlayer();

  await expect(mara.api.blocks.create({ userId: mara.id })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test('blocking an unknown user is refused', async () => {
  const mara = await server.createPlayer();

  await expect(mara.api.blocks.create({ userId: randomUUID() })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
