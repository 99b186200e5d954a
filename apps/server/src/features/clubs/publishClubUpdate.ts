import type { ServerContext } from '../../context';
import { getUserChannels } from '../../realtime/hub';
import { selectAdminIds } from './access';

/** Notifies the admins to refetch the club, and `affectedUserIds` to also refetch their membership. */
export async function publishClubUpdate(
  { db, realtime }: ServerContext,
  clubId: string,
  affectedUserIds: string[] = [],
): Promise<void> {
  const recipientIds = new Set([...(await selectAdminIds(db, clubId)), ...affectedUserIds]);
  realtime.publish(getUserChannels([...recipientIds]), { type: 'clubUpdated', clubId });
  if (affectedUserIds.length > 0) realtime.publish(getUserChannels(affectedUserIds), { type: 'currentUserUpdated' });
}
