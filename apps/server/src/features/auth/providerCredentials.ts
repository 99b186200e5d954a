import { createHash } from 'node:crypto';
import type { ProviderCredentials, ProviderName } from '@table-tennis/contract';
import type { VerifiedIdentity } from '../../adapters/identity/identityToken';
import type { ServerContext } from '../../context';
import { createApiError } from '../../errors';

/** Does not consume the credentials, so that they can be sent again with an email code. */
export function verifyProviderCredentials(
  context: ServerContext,
  credentials: ProviderCredentials,
): Promise<VerifiedIdentity> {
  const { apple, google } = context.identityProviders;
  const now = context.clock.getNow();
  return getProviderResult(
    context,
    credentials.provider,
    credentials.provider === 'apple'
      ? apple?.verifyIdentityToken(credentials.identityToken, credentials.nonce, now)
      : google?.verifyIdentityToken(credentials.identityToken, now),
  );
}

/**
 * Consumes verified credentials, so that a copy opens no session. Returns the refresh token, which only Apple
 * issues.
 */
export async function consumeProviderCredentials(
  context: ServerContext,
  credentials: ProviderCredentials,
  { expiresAt }: VerifiedIdentity,
): Promise<string | null> {
  const { apple } = context.identityProviders;
  const refreshToken =
    credentials.provider === 'apple'
      ? await getProviderResult(context, 'apple', apple?.redeemAuthorizationCode(credentials.authorizationCode))
      : null;

  const firstUse = await context.db
    .insertInto('usedIdentityTokens')
    .values({ tokenHash: hashSignedContent(credentials.identityToken), expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('expiresAt')
    .executeTakeFirst();
  if (firstUse === undefined) throw createApiError('INVALID_IDENTITY_TOKEN', 'identityToken has already been used');
  return refreshToken;
}

/** Converts each failure of an adapter call to an API error. `request` is undefined if `provider` is not configured. */
async function getProviderResult<Result>(
  { logger }: ServerContext,
  provider: ProviderName,
  request: Promise<Result | null> | undefined,
): Promise<Result> {
  if (request === undefined)
    throw createApiError('FEATURE_DISABLED', `provider ${provider} is not configured on this server`);

  const result = await request.catch((error: unknown) => {
    logger.warn({ err: error, provider }, 'Identity provider request failed');
    throw createApiError('SERVICE_UNAVAILABLE', `provider ${provider} is unreachable`);
  });
  if (result === null)
    throw createApiError('INVALID_IDENTITY_TOKEN', `The credentials are expired or not from provider ${provider}`);
  return result;
}

/** Leaves out the signature, which has several valid base64url encodings. */
function hashSignedContent(identityToken: string): Buffer {
  return createHash('sha256').update(identityToken.split('.', 2).join('.')).digest();
}
