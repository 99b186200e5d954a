import { createHash, createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import * as v from 'valibot';
import { createIdentityTokenVerifier, PROVIDER_TIMEOUT_MS, type VerifiedIdentity } from './identityToken';

const ISSUER = 'https://appleid.apple.com';

const TokenResponseSchema = v.object({ refresh_token: v.optional(v.string()), error: v.optional(v.string()) });

/** A function returns null for a value that Apple did not issue, and throws if Apple is unreachable. */
export type AppleIdentityProvider = {
  verifyIdentityToken: (identityToken: string, nonce: string, now: Date) => Promise<VerifiedIdentity | null>;
  /** Returns a refresh token. */
  redeemAuthorizationCode: (authorizationCode: string) => Promise<string | null>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
};

type AppleOptions = { baseUrl: string; bundleId: string; teamId: string; keyId: string; privateKey: string };

export function createAppleIdentityProvider(options: AppleOptions): AppleIdentityProvider {
  const verifyToken = createIdentityTokenVerifier({
    keySetUrl: `${options.baseUrl}/auth/keys`,
    issuers: [ISSUER],
    audiences: [options.bundleId],
    isEmailAuthoritative: () => true,
  });

  return {
    async verifyIdentityToken(identityToken, nonce, now) {
      const identity = await verifyToken(identityToken, now);
      return identity?.nonce === createHash('sha256').update(nonce).digest('hex') ? identity : null;
    },
    async redeemAuthorizationCode(code) {
      const response = await postForm(options, '/auth/token', { grant_type: 'authorization_code', code });
      const { refresh_token: refreshToken, error } = v.parse(TokenResponseSchema, await response.json());
      if (refreshToken !== undefined) return refreshToken;
      if (error === 'invalid_grant') return null;
      throw new Error(`Apple responded to /auth/token with status ${response.status} and error ${error}`);
    },
    async revokeRefreshToken(token) {
      const response = await postForm(options, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
      const body = await response.text();
      if (!response.ok) throw new Error(`Apple responded to /auth/revoke with status ${response.status}: ${body}`);
    },
  };
}

async function postForm(options: AppleOptions, path: string, fields: Record<string, string>): Promise<Response> {
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
    .setIssuer(options.teamId)
    .setSubject(options.bundleId)
    .setAudience(ISSUER)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(createPrivateKey(options.privateKey));
  return fetch(options.baseUrl + path, {
    method: 'POST',
    body: new URLSearchParams({ client_id: options.bundleId, client_secret: clientSecret, ...fields }),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
}
