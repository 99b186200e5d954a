import { createHash, randomUUID } from 'node:crypto';
import { exportJWK, jwtVerify, SignJWT } from 'jose';
import { createAppleIdentityProvider } from '../../src/adapters/identity/apple';
import { createGoogleIdentityProvider } from '../../src/adapters/identity/google';
import { TEST_START_TIME } from '../setUpTestServer';
import { APPLICATION_ID, generateTestKeys, startLoopbackServer } from './loopbackServer';

const APPLE_ISSUER = 'https://appleid.apple.com';
const TEAM_ID = 'TEAM123456';
const GOOGLE_CLIENT_ID = 'web-client-id';
const TOKEN_LIFETIME_SECONDS = 600;

/** Returns the production identity adapters, connected to a key and token server on loopback. */
export async function startIdentityServer() {
  const providerKeys = generateTestKeys('rsa');
  const clientKeys = generateTestKeys('ec');
  const issuedCodes = new Set<string>();
  const revokedRefreshTokens: string[] = [];

  const { url, startOutage } = await startLoopbackServer((app) => {
    const verifyClientSecret = (clientSecret: string) =>
      jwtVerify(clientSecret, clientKeys.publicKey, {
        issuer: TEAM_ID,
        subject: APPLICATION_ID,
        audience: APPLE_ISSUER,
      });

    app.get('/auth/keys', async () => ({ keys: [{ ...(await exportJWK(providerKeys.publicKey)), kid: 'key-1' }] }));
    app.post<{ Body: Record<string, string> }>('/auth/token', async ({ body }, reply) => {
      await verifyClientSecret(body.client_secret);
      if (!issuedCodes.has(body.code)) return reply.status(400).send({ error: 'invalid_grant' });
      return { refresh_token: `refresh-token-for-${body.code}` };
    });
    app.post<{ Body: Record<string, string> }>('/auth/revoke', async ({ body }) => {
      await verifyClientSecret(body.client_secret);
      revokedRefreshTokens.push(body.token);
      return '';
    });
  });

  /** By default, the credentials of a new person with a verified address. */
  async function issueCredentials(provider: 'apple' | 'google', claims = {}, signingKey = providerKeys.privateKey) {
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    issuedCodes.add(authorizationCode);
    const providerClaims =
      provider === 'apple'
        ? {
            iss: APPLE_ISSUER,
            aud: APPLICATION_ID,
            email_verified: 'true',
            nonce: createHash('sha256').update(nonce).digest('hex'),
          }
        : { iss: 'https://accounts.google.com', aud: GOOGLE_CLIENT_ID, email_verified: true, hd: 'example.com' };
    const identityToken = await new SignJWT({
      sub: randomUUID(),
      jti: randomUUID(),
      email: `${randomUUID()}@example.com`,
      exp: TEST_START_TIME.getTime() / 1000 + TOKEN_LIFETIME_SECONDS,
      ...providerClaims,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
      .sign(signingKey);
    return { provider, identityToken, nonce, authorizationCode };
  }

  const identityProviders = {
    apple: createAppleIdentityProvider({
      baseUrl: url,
      bundleId: APPLICATION_ID,
      teamId: TEAM_ID,
      keyId: 'KEY1234567',
      privateKey: clientKeys.privatePem,
    }),
    google: createGoogleIdentityProvider({ keySetUrl: `${url}/auth/keys`, clientIds: [GOOGLE_CLIENT_ID] }),
  };
  return { identityProviders, issueCredentials, revokedRefreshTokens, startOutage, url };
}
