import { randomUUID } from 'node:crypto';
import { createPointEvents } from '@table-tennis/scoring/test';
import { CLUB_FIELDS } from '../clubs';
import { buildMatchInput } from '../matches';
import { DEFAULT_PROFILE } from '../testServer';
import { COACH_PROFILE, GEOHASH, POSITION, PROPOSAL, type Fixture } from './fixture';

/** The expected HTTP status for each of ROLES: anonymous, screen, nonParticipant, blocked, admin, participant. */
type Statuses = [number, number, number, number, number, number];
type Row = [statuses: Statuses, getInput?: (fixture: Fixture) => object];

const EVERYONE: Statuses = [200, 200, 200, 200, 200, 200];
const ANY_USER: Statuses = [401, 401, 200, 200, 200, 200];
const UNLESS_BLOCKED: Statuses = [401, 401, 200, 404, 200, 200];
const PARTICIPANT: Statuses = [401, 401, 404, 404, 404, 200];
const MATCH_READER: Statuses = [401, 200, 404, 404, 404, 200];
const MATCH_WRITER: Statuses = [401, 404, 404, 404, 404, 200];
const CLUB_ADMIN: Statuses = [401, 401, 422, 422, 200, 422];
/** The route needs no token but a secret in its input, and the row's is wrong. */
const SECRET_HOLDER: Statuses = [422, 422, 422, 422, 422, 422];

const getClubKey = ({ clubId }: Fixture) => ({ clubId });
const getTableKey = ({ tableId }: Fixture) => ({ tableId });
const getResultKey = ({ finishedMatchId }: Fixture) => ({ matchId: finishedMatchId });
const getMessageKey = ({ conversationId, messageId }: Fixture) => ({ conversationId, messageId });

export const ACCESS_TABLE: Record<string, Row> = {
  'account.delete': [ANY_USER],
  'account.exportData': [ANY_USER],
  'auth.createSession': [SECRET_HOLDER, ({ admin }) => ({ provider: 'email', email: admin.email, code: '123456' })],
  'auth.deleteSession': [ANY_USER],
  'auth.listProviders': [EVERYONE],
  'auth.renewSession': [ANY_USER],
  'auth.sendEmailCode': [EVERYONE, () => ({ email: `${randomUUID()}@example.com`, language: 'de' })],
  'billing.getStatus': [ANY_USER],
  'billing.receiveAppStoreNotification': [EVERYONE, () => ({ signedPayload: 'a.b.c' })],
  'billing.receiveGooglePlayNotification': [EVERYONE, () => ({ message: { data: 'e30=' } })],
  'billing.recordPurchase': [[401, 401, 422, 422, 422, 422], () => ({ store: 'appStore', purchaseToken: 'a.b.c' })],
  'blocks.create': [ANY_USER, ({ opponent }) => ({ userId: opponent.id })],
  'blocks.delete': [ANY_USER, ({ opponent }) => ({ userId: opponent.id })],
  'blocks.list': [ANY_USER],
  'chat.answerProposal': [PARTICIPANT, (fixture) => ({ ...getMessageKey(fixture), answer: 'accepted' })],
  'chat.getConversation': [PARTICIPANT, ({ conversationId }) => ({ conversationId })],
  'chat.getMessage': [PARTICIPANT, getMessageKey],
  'chat.getUnreadCount': [ANY_USER],
  'chat.leaveConversation': [[401, 401, 404, 404, 404, 422], ({ conversationId }) => ({ conversationId })],
  'chat.listConversations': [ANY_USER, () => ({ cursor: undefined })],
  'chat.listMessages': [PARTICIPANT, ({ conversationId }) => ({ conversationId, cursor: 9 })],
  'chat.listUpcomingProposals': [ANY_USER],
  'chat.markRead': [PARTICIPANT, ({ conversationId }) => ({ conversationId, seq: 1 })],
  'chat.openConversation': [
    [401, 401, 200, 404, 200, 400],
    ({ participant }) => ({ userIds: [participant.id], isCoachingRequest: false }),
  ],
  'chat.sendMessage': [
    PARTICIPANT,
    ({ conversationId, venueId }) => ({ conversationId, messageId: randomUUID(), content: { ...PROPOSAL, venueId } }),
  ],
  'clubs.answerJoinRequest': [
    CLUB_ADMIN,
    ({ clubId, opponent }) => ({ clubId, userId: opponent.id, isApproved: true }),
  ],
  'clubs.create': [[401, 401, 200, 409, 409, 409], () => CLUB_FIELDS],
  'clubs.delete': [CLUB_ADMIN, getClubKey],
  'clubs.get': [ANY_USER, getClubKey],
  'clubs.getOwnJoinRequest': [ANY_USER],
  'clubs.listJoinRequests': [CLUB_ADMIN, ({ clubId }) => ({ clubId, cursor: undefined })],
  'clubs.listMembers': [ANY_USER, ({ clubId }) => ({ clubId, cursor: undefined })],
  'clubs.removeMember': [[401, 401, 422, 422, 409, 422], ({ clubId, admin }) => ({ clubId, userId: admin.id })],
  'clubs.requestToJoin': [[401, 401, 200, 409, 409, 409], getClubKey],
  'clubs.search': [ANY_USER, () => ({ query: 'ttc' })],
  'clubs.update': [CLUB_ADMIN, ({ clubId }) => ({ clubId, ...CLUB_FIELDS })],
  'clubs.updateMember': [CLUB_ADMIN, ({ clubId, blocked }) => ({ clubId, userId: blocked.id, isAdmin: true })],
  'clubs.withdrawJoinRequest': [ANY_USER],
  'coaches.getOwnProfile': [ANY_USER],
  'coaches.listNearby': [ANY_USER, () => ({ ...POSITION, specialisation: 'serve', cursor: undefined })],
  'coaches.saveProfile': [[401, 401, 402, 200, 402, 200], () => COACH_PROFILE],
  'devices.delete': [ANY_USER, () => ({ id: 'button-1' })],
  'devices.list': [ANY_USER],
  'devices.save': [
    ANY_USER,
    () => ({ id: 'button-1', kind: 'button', name: 'Red', lastSeenAt: '2027-01-15T10:00:00Z', batteryPercent: 80 }),
  ],
  'discover.countPlayers': [ANY_USER, () => ({ geohash: GEOHASH })],
  'discover.deleteSharedLocation': [ANY_USER],
  'discover.getSharedLocation': [ANY_USER],
  'discover.listPlayers': [
    ANY_USER,
    () => ({ geohash: GEOHASH, level: 'club', ratingRange: 'any', cursor: undefined }),
  ],
  'discover.shareLocation': [ANY_USER, () => ({ geohash: GEOHASH })],
  'disputes.confirm': [PARTICIPANT, getResultKey],
  'disputes.dispute': [PARTICIPANT, getResultKey],
  'disputes.disputeAll': [PARTICIPANT, getResultKey],
  'disputes.getReview': [PARTICIPANT, getResultKey],
  'disputes.listUnconfirmed': [ANY_USER],
  'matches.appendEvents': [
    MATCH_WRITER,
    ({ matchId }) => ({ matchId, expectedSeq: 1, events: createPointEvents('B') }),
  ],
  'matches.create': [
    ANY_USER,
    ({ participant, opponent, tableCode, conversationId }) =>
      buildMatchInput(participant, opponent, {
        sideB: [{ guestName: 'Bob' }],
        tableCode,
        conversationId,
        createdAt: '2027-01-15T10:00:00Z',
      }),
  ],
  'matches.finish': [
    MATCH_WRITER,
    ({ matchId }) => ({ matchId, expectedSeq: 1, outcome: 'retired', retiringSide: 'A' }),
  ],
  'matches.get': [MATCH_READER, ({ matchId }) => ({ matchId })],
  'matches.listEvents': [MATCH_READER, ({ matchId }) => ({ matchId, afterSeq: 0 })],
  'matches.listHistory': [ANY_USER, () => ({ cursor: undefined })],
  'matches.listOpen': [ANY_USER],
  'me.get': [ANY_USER],
  'me.saveLocale': [ANY_USER, () => ({ language: 'fr', timeZone: 'Europe/Paris' })],
  'me.saveProfile': [ANY_USER, () => DEFAULT_PROFILE],
  'notifications.getSettings': [ANY_USER],
  'notifications.savePushToken': [ANY_USER, () => ({ token: `ExponentPushToken[${randomUUID()}]` })],
  'notifications.saveSetting': [ANY_USER, () => ({ kind: 'message', isMuted: true })],
  'players.listSuggestions': [ANY_USER],
  'players.search': [ANY_USER, () => ({ query: 'player' })],
  'profiles.get': [UNLESS_BLOCKED, ({ participant }) => ({ userId: participant.id })],
  'rankings.list': [ANY_USER, () => ({ scope: 'club', cursor: undefined })],
  'ratings.preview': [
    UNLESS_BLOCKED,
    ({ participant, opponent }) => ({ sideA: [participant.id], sideB: [opponent.id] }),
  ],
  'reports.create': [
    PARTICIPANT,
    ({ messageId }) => ({ subject: 'message', subjectId: messageId, reason: 'spam', details: 'Again' }),
  ],
  'screens.createPairingCode': [CLUB_ADMIN, ({ clubId, tableId }) => ({ clubId, tableId })],
  'screens.getContent': [[401, 200, 401, 401, 401, 401]],
  'screens.pair': [SECRET_HOLDER, () => ({ pairingCode: 'AAAAAAAA' })],
  'screens.resumeMatch': [[401, 404, 401, 401, 401, 401], ({ matchId }) => ({ matchId })],
  'screens.unpair': [CLUB_ADMIN, ({ screenId }) => ({ screenId })],
  'statistics.get': [[401, 401, 402, 200, 402, 200], () => ({ period: 'all' })],
  'statistics.getHeadToHead': [UNLESS_BLOCKED, ({ participant }) => ({ opponentId: participant.id })],
  'statistics.getMatchHighlights': [PARTICIPANT, getResultKey],
  'tables.create': [CLUB_ADMIN, ({ clubId }) => ({ clubId, label: 'Table 2' })],
  'tables.createCodeSheetLink': [CLUB_ADMIN, getClubKey],
  'tables.delete': [CLUB_ADMIN, getTableKey],
  'tables.getStatus': [ANY_USER, getTableKey],
  'tables.list': [ANY_USER, getClubKey],
  'tables.listManaged': [CLUB_ADMIN, getClubKey],
  'tables.lookUpCode': [ANY_USER, ({ tableCode }) => ({ code: tableCode })],
  'tables.regenerateCode': [CLUB_ADMIN, getTableKey],
  'tables.release': [CLUB_ADMIN, getTableKey],
  'tables.update': [CLUB_ADMIN, ({ tableId }) => ({ tableId, label: 'Centre', isMirrored: true })],
  'venues.create': [
    ANY_USER,
    () => ({ ...getUnusedPosition(), name: 'Park', address: 'Street 1', tableCount: 2, isIndoor: false }),
  ],
  'venues.get': [ANY_USER, ({ venueId }) => ({ venueId })],
  'venues.getForClub': [ANY_USER, getClubKey],
  'venues.listNearby': [ANY_USER, () => ({ ...POSITION, query: 'ttc' })],
};

/** These rows change no role's permissions and remove nothing. Every other write route gets a fixture of its own. */
export const NON_DESTRUCTIVE_WRITE_ROUTES = [
  'auth.createSession',
  'auth.renewSession',
  'auth.sendEmailCode',
  'billing.receiveAppStoreNotification',
  'billing.receiveGooglePlayNotification',
  'billing.recordPurchase',
  'blocks.delete',
  'chat.leaveConversation',
  'chat.markRead',
  'chat.openConversation',
  'chat.sendMessage',
  'clubs.removeMember',
  'clubs.update',
  'clubs.withdrawJoinRequest',
  'coaches.saveProfile',
  'devices.delete',
  'devices.save',
  'discover.shareLocation',
  'matches.create',
  'me.saveLocale',
  'notifications.savePushToken',
  'notifications.saveSetting',
  'reports.create',
  'screens.createPairingCode',
  'screens.pair',
  'screens.resumeMatch',
  'tables.create',
  'tables.createCodeSheetLink',
  'tables.update',
  'venues.create',
];

let usedPositionCount = 0;

function getUnusedPosition() {
  usedPositionCount += 1;
  return { latitude: usedPositionCount / 100, longitude: 0 };
}
