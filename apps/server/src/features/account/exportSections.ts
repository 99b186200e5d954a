import type { Database } from '../../database/connection';
import { selectPairedDevices } from '../devices/pairedDevices';
import { selectOwnMatches } from './ownMatches';

type ExportSection = {
  /** The foreign keys to a user that this section accounts for. A test compares them with the database's. */
  userReferences: string[];
  selectRecords: (db: Database, userId: string) => Promise<unknown[]>;
};

/** Columns are named one by one, so that no token and nothing private about another user is exported by accident. */
export const EXPORT_SECTIONS: Record<string, ExportSection> = {
  account: {
    userReferences: [],
    selectRecords: (db, userId) =>
      db
        .selectFrom('users')
        .select(['id', 'email', 'language', 'timeZone', 'tier', 'tierExpiresAt', 'createdAt'])
        .where('id', '=', userId)
        .execute(),
  },
  profile: {
    // The search terms are the words of the display name.
    userReferences: ['players.id', 'player_search_terms.player_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('players')
        .select(['displayName', 'level', 'countryCode', 'regionCode', 'geohash'])
        .select(['rating', 'ratedMatchCount', 'suspendedAt'])
        .where('id', '=', userId)
        .execute(),
  },
  signInProviders: {
    userReferences: ['identities.user_id'],
    selectRecords: (db, userId) =>
      db.selectFrom('identities').select(['provider', 'subject', 'createdAt']).where('userId', '=', userId).execute(),
  },
  sessions: {
    userReferences: ['sessions.user_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('sessions')
        .leftJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
        .select(['createdAt', 'expiresAt', 'registeredAt as pushTokenRegisteredAt'])
        .where('userId', '=', userId)
        .execute(),
  },
  subscriptions: {
    userReferences: ['subscriptions.user_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('subscriptions')
        .select(['store', 'productId', 'renewalProductId', 'isActive', 'expiresAt', 'createdAt'])
        .where('userId', '=', userId)
        .execute(),
  },
  quotaMonths: {
    userReferences: ['quota_months.user_id'],
    selectRecords: (db, userId) =>
      db.selectFrom('quotaMonths').select(['month', 'usedMatchCount']).where('userId', '=', userId).execute(),
  },
  matches: {
    userReferences: [
      'match_participants.user_id',
      'match_players.user_id',
      'matches.creator_id',
      'matches.ended_by_user_id',
    ],
    selectRecords: selectOwnMatches,
  },
  matchStatistics: {
    // An opponent's row holds the same values from the other side.
    // A reminder's dueAt is derived from the unconfirmed results.
    userReferences: ['match_results.user_id', 'match_results.opponent_id', 'review_reminders.user_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('matchResults')
        .select(['matchId', 'isWin', 'opponentStrength', 'reviewStatus', 'endedAt'])
        .select(['servePointCount', 'wonServePointCount', 'receivePointCount', 'wonReceivePointCount'])
        .where('userId', '=', userId)
        .orderBy('endedAt')
        .execute(),
  },
  ratingChanges: {
    userReferences: ['rating_changes.user_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('ratingChanges')
        .select(['matchId', 'kind', 'ratingBefore', 'ratingAfter', 'opponentAverageRating', 'createdAt'])
        .where('userId', '=', userId)
        .orderBy('id')
        .execute(),
  },
  clubMemberships: {
    userReferences: ['club_admins.user_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('players')
        .innerJoin('clubs', 'clubs.id', 'players.clubId')
        .leftJoin('clubAdmins', 'clubAdmins.userId', 'players.id')
        .select((expression) => [
          'clubs.name as clubName',
          'clubJoinedAt',
          expression('clubAdmins.userId', 'is not', null).as('isAdmin'),
        ])
        .where('players.id', '=', userId)
        .execute(),
  },
  clubJoinRequests: {
    userReferences: ['club_join_requests.user_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('clubJoinRequests')
        .innerJoin('clubs', 'clubs.id', 'clubJoinRequests.clubId')
        .select(['clubs.name as clubName', 'clubJoinRequests.createdAt'])
        .where('userId', '=', userId)
        .execute(),
  },
  conversations: {
    userReferences: ['conversation_members.user_id', 'conversations.coach_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('conversationMembers')
        .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
        .select((expression) => [
          'id',
          'memberCount',
          'createdAt',
          'lastReadSeq',
          expression('coachId', '=', userId).as('isCoach'),
        ])
        .where('userId', '=', userId)
        .execute(),
  },
  sentMessages: {
    userReferences: ['messages.sender_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('messages')
        .select(['conversationId', 'seq', 'sentAt', 'kind', 'body'])
        .select(['proposalAt', 'proposalState', 'venueId', 'matchId'])
        .where('senderId', '=', userId)
        .orderBy('sentAt')
        .execute(),
  },
  coachProfile: {
    userReferences: ['coach_profiles.user_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('coachProfiles')
        .select(['specialisations', 'bio', 'rateNote', 'isActive', 'cityName', 'venueId', 'latitude', 'longitude'])
        .where('userId', '=', userId)
        .execute(),
  },
  addedVenues: {
    userReferences: ['venues.creator_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('venues')
        .select(['id', 'name', 'address', 'latitude', 'longitude', 'tableCount', 'isIndoor'])
        .where('creatorId', '=', userId)
        .execute(),
  },
  blockedPlayers: {
    // Rows in which the user is blocked_id are withheld: they would reveal who has blocked the user.
    userReferences: ['blocks.blocker_id', 'blocks.blocked_id'],
    selectRecords: (db, userId) =>
      db.selectFrom('blocks').select(['blockedId', 'createdAt']).where('blockerId', '=', userId).execute(),
  },
  reports: {
    userReferences: ['moderation_records.reporter_id'],
    selectRecords: (db, userId) =>
      db
        .selectFrom('moderationRecords')
        .select(['subject', 'subjectId', 'reason', 'details', 'createdAt', 'resolvedAt'])
        .where('reporterId', '=', userId)
        .execute(),
  },
  pairedDevices: { userReferences: ['paired_devices.user_id'], selectRecords: selectPairedDevices },
  mutedNotifications: {
    userReferences: ['muted_notification_kinds.user_id'],
    selectRecords: (db, userId) =>
      db.selectFrom('mutedNotificationKinds').select('kind').where('userId', '=', userId).execute(),
  },
};
