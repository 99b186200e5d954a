import { randomUUID } from 'node:crypto';
import { CLUB_FIELDS } from '../clubs';
import { playMatch, startMatch } from '../matches';
import type { TestPlayer, TestServer } from '../testServer';

export const ROLES = ['anonymous', 'screen', 'nonParticipant', 'blocked', 'admin', 'participant'] as const;
export type Role = (typeof ROLES)[number];
export type Fixture = Awaited<ReturnType<typeof createFixture>>;

export const GEOHASH = 'u281z';
export const POSITION = { latitude: 48.137, longitude: 11.575 };
export const COACH_PROFILE = {
  specialisations: ['serve'],
  bio: 'Serves',
  rateNote: '30',
  location: { kind: 'city', name: 'Munich', ...POSITION },
  isActive: true,
};
export const PROPOSAL = { kind: 'proposal', body: 'Bring balls', proposalAt: '2027-02-01T18:00:00Z' } as const;

/** A ranked coach who shares their location, and so can appear in every list of players. */
async function createListedPlayer(server: TestServer) {
  const player = await server.createPlayer({
    displayName: `Player ${randomUUID().slice(0, 13)}`,
    tier: 'pro',
    ratedMatchCount: 9,
  });
  await player.api.discover.shareLocation({ geohash: GEOHASH });
  await player.api.coaches.saveProfile(COACH_PROFILE);
  return player;
}

async function sendProposal(sender: TestPlayer, recipients: TestPlayer[]) {
  const { id: conversationId } = await sender.api.chat.openConversation({ userIds: recipients.map(({ id }) => id) });
  const messageKey = { conversationId, messageId: randomUUID() };
  await sender.api.chat.sendMessage({ ...messageKey, content: PROPOSAL });
  return messageKey;
}

/**
 * `participant` plays `opponent` at a table of `admin`'s club, and chats with them. `screen` is that table's, without
 * touch scoring. `blocked` is a club member who played and chatted with `participant` before being blocked by them.
 */
export async function createFixture(server: TestServer) {
  const [participant, blocked] = await Promise.all([createListedPlayer(server), createListedPlayer(server)]);
  const [opponent, admin, nonParticipant] = await Promise.all([
    server.createPlayer(),
    server.createPlayer(),
    server.createPlayer(),
  ]);

  const { id: clubId } = await admin.api.clubs.create(CLUB_FIELDS);
  for (const player of [participant, blocked, opponent]) await player.api.clubs.requestToJoin({ clubId });
  for (const { id: userId } of [participant, blocked])
    await admin.api.clubs.answerJoinRequest({ clubId, userId, isApproved: true });
  const { id: tableId, code: tableCode } = await admin.api.tables.create({ clubId, label: 'Table 1' });
  const screen = await server.anonymousApi.screens.pair(await admin.api.screens.createPairingCode({ clubId, tableId }));

  const { id: finishedMatchId } = await playMatch(opponent, participant);
  const { matchId } = await startMatch(participant, opponent, { points: 'A', tableCode });
  const { conversationId, messageId } = await sendProposal(opponent, [participant]);

  await playMatch(blocked, participant);
  await participant.api.chat.answerProposal({ ...(await sendProposal(blocked, [participant])), answer: 'accepted' });
  await sendProposal(blocked, [participant, opponent]);
  await participant.api.blocks.create({ userId: blocked.id });

  const players = { participant, blocked, opponent, admin, nonParticipant };
  const getToken = (role: Role) =>
    ({ ...players, anonymous: { token: null }, screen: { token: screen.screenToken } })[role].token;
  const { id: venueId } = await admin.api.venues.getForClub({ clubId });
  return {
    ...players,
    players,
    getToken,
    clubId,
    tableId,
    tableCode,
    screenId: screen.screenId,
    venueId,
    matchId,
    finishedMatchId,
    conversationId,
    messageId,
  };
}
