import { CHANNEL_KINDS } from '@table-tennis/contract';
import { createPointEvents } from '@table-tennis/scoring/test';
import { expect, test } from 'vitest';
import { openChat, sendText } from '../chat';
import { setUpTestServer } from '../setUpTestServer';
import { openTestSocket } from '../testSocket';
import { createFixture, GEOHASH, ROLES, type Role } from './fixture';

const server = await setUpTestServer();
const fixture = await createFixture(server);
const { participant, opponent, matchId, conversationId, tableId } = fixture;

const CHANNEL_TABLE = [
  { kind: 'match', id: matchId, expectedRoles: ['screen', 'participant'] },
  { kind: 'conversation', id: conversationId, expectedRoles: ['participant'] },
  { kind: 'user', id: participant.id, expectedRoles: ['participant'] },
  { kind: 'table', id: tableId, expectedRoles: ['screen', 'nonParticipant', 'blocked', 'admin', 'participant'] },
] as const;

/** Sends `message` as `role`, and returns the type of the server's answer. */
async function getAnswerType(role: Role, message: object) {
  const { socket, sendMessage, closeCode } = await openTestSocket(server, fixture.getToken(role));
  const answerType = new Promise((resolve) => socket.once('message', (data) => resolve(JSON.parse(String(data)).type)));
  sendMessage(message);
  return Promise.race([answerType, closeCode.then(() => 'closed')]);
}

test('every kind of channel has a row', () => {
  expect(CHANNEL_TABLE.map(({ kind }) => kind)).toEqual(CHANNEL_KINDS);
});

test.each(CHANNEL_TABLE)('a $kind channel admits only $expectedRoles', async ({ kind, id, expectedRoles }) => {
  const answerTypes = await Promise.all(
    ROLES.map((role) => getAnswerType(role, { type: 'subscribe', channel: `${kind}:${id}` })),
  );

  expect(ROLES.filter((_role, index) => answerTypes[index] === 'subscribed')).toEqual(expectedRoles);
});

test.each(ROLES.filter((role) => role !== 'participant'))('%s cannot append over a socket', async (role) => {
  const input = { matchId, expectedSeq: 1, events: createPointEvents('B') };

  expect(await getAnswerType(role, { type: 'append', requestId: 1, input })).toBe(
    role === 'anonymous' ? 'closed' : 'appendRejected',
  );
});

test('a member who has left a conversation receives nothing more on its channel', async () => {
  const [formerMember, sender] = [await server.createPlayer(), await server.createPlayer()];
  const groupId = await openChat(sender, formerMember, opponent);
  const socket = await openTestSocket(server, formerMember.token);
  await socket.subscribeTo(`conversation:${groupId}`);

  await formerMember.api.chat.leaveConversation({ conversationId: groupId });
  await sendText(sender, groupId, 'Hi');

  // The answer to this subscription arrives after every earlier publication.
  await socket.subscribeTo(`user:${formerMember.id}`);
  expect(socket.getPayloads()).toEqual([]);
});

test("no realtime message holds another user's email address or geohash", async () => {
  const socket = await openTestSocket(server, participant.token);
  for (const { kind, id } of CHANNEL_TABLE) await socket.subscribeTo(`${kind}:${id}`);

  await opponent.api.discover.shareLocation({ geohash: GEOHASH });
  await sendText(opponent, conversationId, 'Hi');
  await opponent.api.matches.finish({ matchId, expectedSeq: 1, outcome: 'retired', retiringSide: 'B' });
  await server.waitForJobs();
  await socket.waitForPayload('notification');

  expect(JSON.stringify(socket.messages)).not.toMatch(new RegExp(`@example\\.com|${GEOHASH}`));
});
