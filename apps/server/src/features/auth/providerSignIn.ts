import type { Language, ProviderCredentials, ProviderName, Session } from '@table-tennis/contract';
import type { VerifiedIdentity } from '../../adapters/identity/identityToken';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { acquireAdvisoryLock, runTransaction } from '../../database/transactions';
import { createApiError } from '../../errors';
import { assertSignInIsNotBanned } from '../moderation/signInBans';
import { encryptRefreshToken } from './appleRefreshTokens';
import { consumeEmailCode } from './emailCodes';
import { findOrCreateUserByEmail } from './emailSignIn';
import { consumeProviderCredentials, verifyProviderCredentials } from './providerCredentials';
import { createSession } from './sessions';

/** `language` is used only for a new account. */
type ProviderSignInRequest = { credentials: ProviderCredentials; language: Language; ipAddress: string };

/** The first sign-in links the identity to the account of its address. Later ones ignore the address. */
export async function signInWithProvider(context: ServerContext, request: ProviderSignInRequest): Promise<Session> {
  const { db, clock } = context;
  const { credentials, language } = request;
  const { provider } = credentials;
  const identity = await verifyProviderCredentials(context, credentials);
  const { subject } = identity;
  await assertSignInIsNotBanned(context, { provider, subject });

  const isLinked = (await findLinkedUserId(db, provider, subject)) !== undefined;
  const verifiedEmail = isLinked ? null : await verifyEmail(context, request, identity);
  if (verifiedEmail !== null) await assertSignInIsNotBanned(context, { provider: 'email', subject: verifiedEmail });

  const refreshToken = await consumeProviderCredentials(context, credentials, identity);
  const encryptedRefreshToken = refreshToken === null ? null : await encryptRefreshToken(context, refreshToken);

  const userId = await runTransaction(db, async (transaction) => {
    // Two concurrent first sign-ins would otherwise create two accounts.
    await acquireAdvisoryLock(transaction, `identity:${subject}`);
    const userId =
      (await findLinkedUserId(transaction, provider, subject)) ??
      (await findOrCreateUser({ db: transaction, clock }, verifiedEmail, language));
    await transaction
      .insertInto('identities')
      .values({ provider, subject, userId, encryptedRefreshToken, createdAt: clock.getNow() })
      .onConflict((conflict) => conflict.columns(['provider', 'subject']).doUpdateSet({ encryptedRefreshToken }))
      .execute();
    return userId;
  });
  return createSession(context, userId);
}

async function findLinkedUserId(db: Database, provider: ProviderName, subject: string): Promise<string | undefined> {
  const identity = await db
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return identity?.userId;
}

/**
 * Returns the identity's address, if it has one. An address that the provider has not verified needs an email code,
 * with or without an account: the error must not reveal one, and a later sign-in by email must find this one.
 */
async function verifyEmail(
  context: ServerContext,
  { credentials: { provider, code }, ipAddress }: ProviderSignInRequest,
  { email, isEmailVerified }: VerifiedIdentity,
): Promise<string | null> {
  if (email === null || isEmailVerified) return email;
  if (code === undefined)
    throw createApiError('EMAIL_CODE_REQUIRED', `code is required: provider ${provider} cannot verify the address`, {
      email,
    });
  await consumeEmailCode(context, { email, code, purpose: 'signIn', ipAddress });
  return email;
}

/** An identity without an address gets an account of its own. */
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
