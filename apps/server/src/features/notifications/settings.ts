import type { NotificationKind, NotificationSettings } from '@table-tennis/contract';
import type { Database } from '../../database/connection';

export async function selectNotificationSettings(db: Database, userId: string): Promise<NotificationSettings> {
  const rows = await db
    .selectFrom('mutedNotificationKinds')
    .select('kind')
    .where('userId', '=', userId)
    .orderBy('kind')
    .execute();
  return { mutedKinds: rows.map((row) => row.kind) };
}

export async function muteNotificationKind(db: Database, userId: string, kind: NotificationKind): Promise<void> {
  await db
    .insertInto('mutedNotificationKinds')
    .values({ userId, kind })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unmuteNotificationKind(db: Database, userId: string, kind: NotificationKind): Promise<void> {
  await db.deleteFrom('mutedNotificationKinds').where('userId', '=', userId).where('kind', '=', kind).execute();
}
