import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';
import { revokeUserSessions } from '../auth/sessions';

export async function suspendUser(context: ServerContext, userId: string): Promise<void> {
  await setSuspendedAt(context.db, userId, context.clock.getNow());
  await revokeUserSessions(context, userId);
}

export function unsuspendUser(context: ServerContext, userId: string): Promise<void> {
  return setSuspendedAt(context.db, userId, null);
}

async function setSuspendedAt(db: Database, userId: string, suspendedAt: Date | null): Promise<void> {
  await db
    .updateTable('players')
    .set({ suspendedAt })
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
}
