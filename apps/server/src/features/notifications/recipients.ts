import type { Language, NotificationContent, NotificationKind } from '@table-tennis/contract';
import type { Database } from '../../database/connection';
import { isPlayerVisibleTo } from '../players/visibility';

export type Recipient = { id: string; language: Language; countryCode: string; timeZone: string };

export type Notification = { recipientId: string; content: NotificationContent };

type RecipientFilter = {
  userIds: string[];
  kind: NotificationKind;
  /** The user who caused the notification. */
  actorId: string | null;
};

/** Leaves out whoever has muted `kind`, has blocked the actor, or is blocked by the actor. */
export async function selectRecipients(
  db: Database,
  { userIds, kind, actorId }: RecipientFilter,
): Promise<Recipient[]> {
  if (userIds.length === 0) return [];
  const query = db
    .selectFrom('players')
    .innerJoin('users', 'users.id', 'players.id')
    .leftJoin('mutedNotificationKinds as muted', (join) =>
      join.onRef('muted.userId', '=', 'players.id').on('muted.kind', '=', kind),
    )
    .select(['players.id', 'users.language', 'players.countryCode', 'users.timeZone'])
    .where('players.id', 'in', userIds)
    .where('muted.kind', 'is', null);
  return (actorId === null ? query : query.where(isPlayerVisibleTo(actorId))).execute();
}
