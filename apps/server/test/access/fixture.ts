import { randomUUID } from 'node:crypto';
import { sendMessageTo } from '../chat';
import { createTestClub } from '../clubs';
import { playMatch, startMatch } from '../matches';
import type { TestServer } from '../testServer';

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
export async function createListedPlayer(server: TestServer) {
  const player = await server.createPlayer({
    displayName: `Player ${randomUUID().slice(0, 13)}`,
    tier: 'pro',
    ratedMatchCount: 9,
  });
  await player.api.discover.shareLocation({ geohash: GEOHASH });
  await player.api.coaches.saveProfile(COACH_PROFILE);
  return player;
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

  const { clubId, tableId, tableCode, addMember, pairScreen } = await createTestClub(admin);
  await addMember(participant);
  await addMember(blocked);
  await opponent.api.clubs.requestToJoin({ clubId });
  const screen = await pairScreen();

  const { id: finishedMatchId } = await playMatch(opponent, participant);
  const { matchId } = await startMatch(participant, opponent, { points: 'A', tableCode });
  const { conversationId, messageId } = await sendMessageTo(opponent, [participant], PROPOSAL);

  await playMatch(blocked, participant);
  await participant.api.chat.answerProposal({
    ...(await sendMessageTo(blocked, [participant], PROPOSAL)),
    answer: 'accepted',
  });
  await sendMessageTo(blocked, [participant, opponent], PROPOSAL);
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
