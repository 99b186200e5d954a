import { createHash } from 'node:crypto';
import type { ProviderCredentials } from '@table-tennis/contract';
import type { VerifiedIdentity } from '../../adapters/identity/identityToken';
import type { ServerContext } from '../../context';
import { createApiError } from '../../errors';

/** Only Apple issues a refresh token. */
type ProviderAccount = VerifiedIdentity & { refreshToken: string | null };

/** Verifies `credentials` with their provider and uses them up, so that a copy of the token opens no session. */
export async function consumeProviderCredentials(
  context: ServerContext,
  credentials: ProviderCredentials,
): Promise<ProviderAccount> {
  const { provider, identityToken } = credentials;
  if (context.identityProviders[provider] === null)
    throw createApiError('FEATURE_DISABLED', `provider ${provider} is not configured on this server`);

  const account = await verifyCredentials(context, credentials).catch((error: unknown) => {
    context.logger.warn({ err: error, provider }, 'Identity provider request failed');
    throw createApiError('SERVICE_UNAVAILABLE', `provider ${provider} is unreachable`);
  });
  if (account === null)
    throw createApiError('INVALID_IDENTITY_TOKEN', `The credentials are expired or not from provider ${provider}`);

  const firstUse = await context.db
    .insertInto('usedIdentityTokens')
    .values({ tokenHash: hashSignedContent(identityToken), expiresAt: account.expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('expiresAt')
    .executeTakeFirst();
  if (firstUse === undefined) throw createApiError('INVALID_IDENTITY_TOKEN', 'identityToken has already been used');
  return account;
}

async function verifyCredentials(
  { identityProviders: { apple, google }, clock }: ServerContext,
  credentials: ProviderCredentials,
): Promise<ProviderAccount | null> {
  if (credentials.provider === 'google') {
    const identity = await google?.verifyIdentityToken(credentials.identityToken, clock.getNow());
    return identity ? { ...identity, refreshToken: null } : null;
  }

  const identity = await apple?.verifyIdentityToken(credentials.identityToken, credentials.nonce, clock.getNow());
  if (!identity) return null;
  const refreshToken = await apple?.redeemAuthorizationCode(credentials.authorizationCode);
  return refreshToken ? { ...identity, refreshToken } : null;
}

/** Leaves out the signature, which has several valid base64url encodings. */
function hashSignedContent(identityToken: string): Buffer {
  return createHash('sha256').update(identityToken.split('.', 2).join('.')).digest();
}
