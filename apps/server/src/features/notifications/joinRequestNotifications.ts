import type { Database } from '../../database/connection';
import { selectRecipients, type Notification } from './recipients';
import { NOTIFICATION_TEXTS } from './texts';

type JoinRequestEvent = { clubId: string; requesterId: string; adminIds: string[] };

/** Returns none if the request has been answered or withdrawn since it was made. */
export async function composeJoinRequestNotifications(
  db: Database,
  { clubId, requesterId, adminIds }: JoinRequestEvent,
): Promise<Notification[]> {
  const names = await db
    .selectFrom('clubJoinRequests')
    .innerJoin('clubs', 'clubs.id', 'clubJoinRequests.clubId')
    .innerJoin('players', 'players.id', 'clubJoinRequests.userId')
    .select(['clubs.name as clubName', 'players.displayName as requesterName'])
    .where('clubs.id', '=', clubId)
    .where('players.id', '=', requesterId)
    .executeTakeFirst();
  if (names === undefined) return [];

  const recipients = await selectRecipients(db, { userIds: adminIds, kind: 'joinRequest', actorId: requesterId });
  return recipients.map(({ id, language }) => ({
    recipientId: id,
    content: {
      subject: { kind: 'joinRequest', clubId },
      title: names.clubName,
      body: NOTIFICATION_TEXTS[language].formatJoinRequest(names.requesterName),
    },
  }));
}
