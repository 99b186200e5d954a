import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';

/** Replaces the session's token. A token identifies a phone, so it moves here from any earlier session on that phone. */
export async function savePushToken({ db, clock }: ServerContext, sessionId: string, token: string): Promise<void> {
  const registration = { sessionId, registeredAt: clock.getNow() };
  await runTransaction(db, async (transaction) => {
    // The lock orders this against a concurrent registration or sign-out.
    const session = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (session === undefined) return;

    await transaction.deleteFrom('pushTokens').where('sessionId', '=', sessionId).where('token', '!=', token).execute();
    await transaction
      .insertInto('pushTokens')
      .values({ token, ...registration })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
      .execute();
  });
}

export async function selectPushTokens(
  { db, clock }: ServerContext,
  userIds: string[],
): Promise<{ userId: string; token: string }[]> {
  if (userIds.length === 0) return [];
  return db
    .selectFrom('sessions')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select(['sessions.userId', 'pushTokens.token'])
    .where('sessions.userId', 'in', userIds)
    .where('sessions.expiresAt', '>', clock.getNow())
    .execute();
}

/** Keeps a token that the app has registered again since the failed push was sent. */
export async function deleteUnregisteredToken(db: Database, token: string, pushSentAt: Date): Promise<void> {
  await db.deleteFrom('pushTokens').where('token', '=', token).where('registeredAt', '<=', pushSentAt).execute();
}
