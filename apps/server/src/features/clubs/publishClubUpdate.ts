import type { ServerContext } from '../../context';
import { selectAdminIds } from './access';

/** Tells the admins to refetch the club, and `affectedUserIds` their own membership too. */
export async function publishClubUpdate(
  { db, realtime }: ServerContext,
  clubId: string,
  affectedUserIds: string[] = [],
): Promise<void> {
  // One message each, because the channels of a large club would exceed the size of a NOTIFY payload.
  for (const userId of new Set([...(await selectAdminIds(db, clubId)), ...affectedUserIds])) {
    realtime.publish([`user:${userId}`], { type: 'clubUpdated', clubId });
  }
  for (const userId of affectedUserIds) realtime.publish([`user:${userId}`], { type: 'currentUserUpdated' });
}
