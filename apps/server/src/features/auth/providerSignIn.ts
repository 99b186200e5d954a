import type { Language, ProviderCredentials, Session } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { acquireAdvisoryLock, runTransaction } from '../../database/transactions';
import { encryptRefreshToken } from './appleRefreshTokens';
import { findOrCreateUserByEmail } from './emailSignIn';
import { consumeProviderCredentials } from './providerCredentials';
import { createSession } from './sessions';

/** `language` is used only for a new account. */
export async function signInWithProvider(
  context: ServerContext,
  credentials: ProviderCredentials,
  language: Language,
): Promise<Session> {
  const { clock } = context;
  const { provider } = credentials;
  const { subject, verifiedEmail, refreshToken } = await consumeProviderCredentials(context, credentials);
  const encryptedRefreshToken = refreshToken === null ? null : await encryptRefreshToken(context, refreshToken);

  const userId = await runTransaction(context.db, async (transaction) => {
    // Two concurrent first sign-ins would otherwise create two accounts.
    await acquireAdvisoryLock(transaction, `identity:${subject}`);
    const identity = await transaction
      .selectFrom('identities')
      .select('userId')
      .where('provider', '=', provider)
      .where('subject', '=', subject)
      .executeTakeFirst();
    const userId = identity?.userId ?? (await findOrCreateUser({ db: transaction, clock }, verifiedEmail, language));
    await transaction
      .insertInto('identities')
      .values({ provider, subject, userId, encryptedRefreshToken, createdAt: clock.getNow() })
      .onConflict((conflict) => conflict.columns(['provider', 'subject']).doUpdateSet({ encryptedRefreshToken }))
      .execute();
    return userId;
  });
  return createSession(context, userId);
}

/** An identity without a verified address gets an account of its own, with no address. */
async function findOrCreateUser(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  verifiedEmail: string | null,
  language: Language,
): Promise<string> {
  if (verifiedEmail !== null) return findOrCreateUserByEmail({ db, clock }, verifiedEmail, language);
  const user = await db
    .insertInto('users')
    .values({ language, createdAt: clock.getNow() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
