import { beforeEach, expect, test } from 'vitest';
import { openChat, sendMessageTo, sendText } from '../../../test/chat';
import { CLUB_FIELDS } from '../../../test/clubs';
import { MATCH_TO_A, playMatch, startMatch } from '../../../test/matches';
import { createPlayerWithPushToken } from '../../../test/notifications';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';
import { sendPushesJob } from './jobs';

const server = await setUpTestServer();

const PROPOSAL = { kind: 'proposal', body: '', proposalAt: '2027-01-21T18:00:00Z' } as const;

let mara;
let jonas;
beforeEach(async () => {
  mara = await createPlayerWithPushToken(server, { displayName: 'Mara Keller' });
  jonas = await createPlayerWithPushToken(server, { displayName: 'Jonas Weber' });
});

test('a message is pushed to its recipient and not to its sender', async () => {
  const { conversationId } = await sendMessageTo(mara, [jonas], { body: 'Thursday?' });

  expect(await jonas.getPushes()).toMatchObject([
    { title: 'Mara Keller', body: 'Thursday?', subject: { kind: 'message', conversationId } },
  ]);
  expect(await mara.getPushes()).toEqual([]);
});

test('a user without a push token gets the notification on their realtime channel', async () => {
  const lena = await server.createPlayer();
  const socket = await openTestSocket(server, lena.token);
  await socket.subscribeTo(`user:${lena.id}`);

  const { conversationId } = await sendMessageTo(mara, [lena], { body: 'Thursday?' });

  expect(await socket.waitForPayload('notification')).toEqual({
    type: 'notification',
    title: 'Mara Keller',
    body: 'Thursday?',
    subject: { kind: 'message', conversationId },
  });
});

test('a long message is cut between characters', async () => {
  await sendMessageTo(mara, [jonas], { body: '🏓'.repeat(2_000) });

  expect(await jonas.getPushes()).toMatchObject([{ body: `${'🏓'.repeat(180)}…` }]);
});

test.each([
  ['en', 'Mara Keller challenges you'],
  ['de', 'Mara Keller fordert dich heraus'],
  ['fr', 'Mara Keller te lance un défi'],
  ['it', 'Mara Keller ti sfida'],
  ['es', 'Mara Keller te reta'],
])('a challenge in language %s has the title %j', async (language, expectedTitle) => {
  const recipient = await createPlayerWithPushToken(server, { language });

  await sendMessageTo(mara, [recipient], { ...PROPOSAL, isChallenge: true });

  expect(await recipient.getPushes()).toMatchObject([{ title: expectedTitle, subject: { kind: 'challenge' } }]);
});

test('a proposal shows its time in the time zone of each recipient', async () => {
  const yuki = await createPlayerWithPushToken(server, { language: 'de', timeZone: 'Asia/Tokyo' });

  await sendMessageTo(mara, [jonas, yuki], PROPOSAL);

  expect(await jonas.getPushes()).toMatchObject([
    { title: 'Mara Keller proposes a match', body: expect.stringMatching(/^Thu.+21.+19:00$/) },
  ]);
  expect(await yuki.getPushes()).toMatchObject([{ body: expect.stringMatching(/^Fr.+22.+ 0?3:00$/) }]);
});

test('the sender of a proposal is told its answer', async () => {
  const messageKey = await sendMessageTo(mara, [jonas], PROPOSAL);

  await jonas.api.chat.answerProposal({ ...messageKey, answer: 'accepted' });

  expect(await mara.getPushes()).toMatchObject([
    { title: 'Jonas Weber', body: expect.stringMatching(/^Proposal accepted · Thu/) },
  ]);
});

test('a result is pushed from the view of the player who did not confirm it', async () => {
  const match = await playMatch(mara, jonas);

  expect(await jonas.getPushes()).toMatchObject([
    { title: 'You lost', body: 'Jonas 0–2 Mara · Rating 1200 → 1184', subject: { kind: 'result', matchId: match.id } },
  ]);
  expect(await mara.getPushes()).toEqual([]);
});

test('a repeated finish request pushes the result once', async () => {
  const position = await startMatch(mara, jonas, { points: MATCH_TO_A });

  await mara.api.matches.finish({ ...position, outcome: 'completed' });
  await mara.api.matches.finish({ ...position, outcome: 'completed' });

  expect(await jonas.getPushes()).toHaveLength(1);
});

test('a retirement in an unrated match is pushed as a win without a rating', async () => {
  const position = await startMatch(mara, jonas, { points: 'AAB', rated: false });

  await mara.api.matches.finish({ ...position, outcome: 'retired', retiringSide: 'A' });

  expect(await jonas.getPushes()).toMatchObject([{ title: 'You won', body: 'Jonas 0–0 Mara · Retirement' }]);
});

test('a join request is pushed to the admin of the club', async () => {
  const club = await mara.api.clubs.create(CLUB_FIELDS);

  await jonas.api.clubs.requestToJoin({ clubId: club.id });

  expect(await mara.getPushes()).toMatchObject([
    {
      title: 'TTC Isartal',
      body: 'Jonas Weber would like to join the club.',
      subject: { kind: 'joinRequest', clubId: club.id },
    },
  ]);
});

test('a retried push of a join request is dropped once the request is withdrawn', async () => {
  const { id: clubId } = await mara.api.clubs.create(CLUB_FIELDS);
  await jonas.api.clubs.requestToJoin({ clubId });
  const earlierPushes = await mara.getPushes();
  await jonas.api.clubs.withdrawJoinRequest();

  await sendPushesJob.run(server.context, { kind: 'joinRequest', clubId, requesterId: jonas.id, adminIds: [mara.id] });

  expect(await mara.getPushes()).toEqual(earlierPushes);
});

test('a group message is not pushed to a member who has blocked its sender', async () => {
  const lena = await createPlayerWithPushToken(server);
  const conversationId = await openChat(mara, jonas, lena);
  await jonas.api.blocks.create({ userId: mara.id });

  await sendText(mara, conversationId, 'Hi');

  expect(await jonas.getPushes()).toEqual([]);
  expect(await lena.getPushes()).toHaveLength(1);
});

test('a result is not pushed to a player whom the scorer has blocked', async () => {
  const position = await startMatch(mara, jonas, { points: MATCH_TO_A });
  await mara.api.blocks.create({ userId: jonas.id });

  await mara.api.matches.finish({ ...position, outcome: 'completed' });

  expect(await jonas.getPushes()).toEqual([]);
});

test('a result from an umpire does not name a blocked opponent', async () => {
  const umpire = await server.createPlayer();
  const position = await startMatch(umpire, jonas, { points: MATCH_TO_A, sideA: [{ userId: mara.id }], rated: false });
  await jonas.api.blocks.create({ userId: mara.id });

  await umpire.api.matches.finish({ ...position, outcome: 'completed' });

  expect(await jonas.getPushes()).toMatchObject([{ body: 'Jonas 0–2 ?' }]);
});

test('muting one kind leaves the others on', async () => {
  await jonas.api.notifications.saveSetting({ kind: 'message', isMuted: true });

  await sendMessageTo(mara, [jonas]);
  await sendMessageTo(mara, [jonas], PROPOSAL);

  expect(await jonas.getPushes()).toMatchObject([{ subject: { kind: 'proposal' } }]);
});

test('an unmuted kind is no longer listed', async () => {
  await jonas.api.notifications.saveSetting({ kind: 'message', isMuted: true });
  await jonas.api.notifications.saveSetting({ kind: 'result', isMuted: true });

  await jonas.api.notifications.saveSetting({ kind: 'message', isMuted: false });

  expect(await jonas.api.notifications.getSettings()).toEqual({ mutedKinds: ['result'] });
});
