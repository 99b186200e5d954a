import type { ServerContext } from '../../context';

/** Replaces the session's token. A token identifies a phone, so it moves here from any earlier session on that phone. */
export async function savePushToken({ db, clock }: ServerContext, sessionId: string, token: string): Promise<void> {
  const registration = { sessionId, registeredAt: clock.getNow() };
  await db.transaction().execute(async (transaction) => {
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
