import { randomUUID } from 'node:crypto';
import { PROVIDER_NAMES } from '@table-tennis/contract';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import { startIdentityServer } from '../../../test/vendors/identityServer';
import { generateTestKeys } from '../../../test/vendors/loopbackServer';
import { createGoogleIdentityProvider } from '../../adapters/identity/google';

const identityServer = await startIdentityServer();
const { identityProviders, issueCredentials } = identityServer;
const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' }, adapters: { identityProviders } });
const { auth } = server.anonymousApi;

async function expectRefusal(credentials) {
  await expect(auth.createSession(credentials)).rejects.toMatchObject({ code: 'INVALID_IDENTITY_TOKEN' });
}

async function requestCode(email: string) {
  await auth.sendEmailCode({ email });
  return (await server.getLatestMail(email)).code;
}

describe.each(PROVIDER_NAMES)('sign-in with %s', (provider) => {
  test('opens a new account with the verified address', async () => {
    const email = `${randomUUID()}@example.com`;

    const { token } = await auth.createSession(await issueCredentials(provider, { email }));

    expect(await server.createApi(token).me.get()).toMatchObject({ email, displayName: null, tier: 'free' });
  });

  test('links to the account that has the verified address, in any letter case', async () => {
    const player = await server.createPlayer();

    const session = await auth.createSession(await issueCredentials(provider, { email: player.email.toUpperCase() }));

    expect(session.userId).toBe(player.id);
  });

  test.each([false, 'false', undefined])('requires an email code if email_verified is %j', async (claim) => {
    const credentials = await issueCredentials(provider, { email_verified: claim });

    await expect(auth.createSession(credentials)).rejects.toMatchObject({ code: 'EMAIL_CODE_REQUIRED' });
  });

  test('finds the account again after the address has changed', async () => {
    const sub = randomUUID();
    const firstSession = await auth.createSession(await issueCredentials(provider, { sub }));

    const secondSession = await auth.createSession(await issueCredentials(provider, { sub }));

    expect(secondSession.userId).toBe(firstSession.userId);
  });

  test('creates one account for concurrent first sign-ins without an address', async () => {
    const claims = { sub: randomUUID(), email: undefined };
    const credentials = [await issueCredentials(provider, claims), await issueCredentials(provider, claims)];

    const [firstSession, secondSession] = await Promise.all(credentials.map((input) => auth.createSession(input)));

    expect(secondSession.userId).toBe(firstSession.userId);
  });

  test.each([
    ['has expired', { exp: TEST_START_TIME.getTime() / 1000 }],
    ['has no expiry', { exp: undefined }],
    ['has no subject', { sub: undefined }],
    ['is for another app', { aud: 'com.example.other' }],
    ['is from another issuer', { iss: 'https://issuer.example.com' }],
  ])('refuses a token that %s', async (_description, claims) => {
    await expectRefusal(await issueCredentials(provider, claims));
  });

  test('refuses a token signed with another key', async () => {
    await expectRefusal(await issueCredentials(provider, {}, generateTestKeys('rsa').privateKey));
  });

  test('refuses an unsigned token', async () => {
    const credentials = await issueCredentials(provider);

    await expectRefusal({
      ...credentials,
      identityToken: new UnsecuredJWT(decodeJwt(credentials.identityToken)).encode(),
    });
  });

  test("refuses a token of the app's fake providers", async () => {
    await expectRefusal({ ...(await issueCredentials(provider)), identityToken: 'fake.1.mara@example.com' });
  });

  test('refuses a replayed token', async () => {
    const credentials = await issueCredentials(provider);
    await auth.createSession(credentials);

    await expectRefusal(credentials);
  });

  test('refuses a replayed token whose signature is encoded differently', async () => {
    const credentials = await issueCredentials(provider);
    await auth.createSession(credentials);
    const token = credentials.identityToken;
    // The low 4 bits of the last character of a 256-byte signature are padding.
    const identityToken = token.slice(0, -1) + String.fromCharCode(token.charCodeAt(token.length - 1) + 1);

    await expectRefusal({ ...credentials, identityToken });
  });

  test('refuses a suspended player', async () => {
    const { id, email } = await server.createPlayer();
    await server.db.updateTable('players').set({ suspendedAt: new Date() }).where('id', '=', id).execute();

    await expect(auth.createSession(await issueCredentials(provider, { email }))).rejects.toMatchObject({
      code: 'ACCOUNT_SUSPENDED',
    });
  });
});

test('a Gmail address is linked without an email code', async () => {
  const { id, email } = await server.createPlayer({ email: `${randomUUID()}@gmail.com` });

  const session = await auth.createSession(await issueCredentials('google', { email, hd: undefined }));

  expect(session.userId).toBe(id);
});

describe('a Google account with an address hosted outside Google', () => {
  const issueGoogleCredentials = (email: string) => issueCredentials('google', { email, sub: email, hd: undefined });

  async function signInWithCode(email: string) {
    const credentials = await issueGoogleCredentials(email);
    await expect(auth.createSession(credentials)).rejects.toMatchObject({
      code: 'EMAIL_CODE_REQUIRED',
      data: { email },
    });
    return auth.createSession({ ...credentials, code: await requestCode(email) });
  }

  test('is linked to the account of that address by an email code', async () => {
    const { id, email } = await server.createPlayer();

    expect((await signInWithCode(email)).userId).toBe(id);
  });

  test('opens a new account that a later sign-in by email finds', async () => {
    const email = `${randomUUID()}@example.com`;
    const { userId } = await signInWithCode(email);

    const session = await auth.createSession({ provider: 'email', email, code: await requestCode(email) });

    expect(session.userId).toBe(userId);
  });

  test('needs no code once it is linked', async () => {
    const { id, email } = await server.createPlayer();
    await signInWithCode(email);

    expect((await auth.createSession(await issueGoogleCredentials(email))).userId).toBe(id);
  });

  test("is not linked by another address's code", async () => {
    const credentials = await issueGoogleCredentials((await server.createPlayer()).email);
    const code = await requestCode(`${randomUUID()}@example.com`);

    await expect(auth.createSession({ ...credentials, code })).rejects.toMatchObject({ code: 'INVALID_CODE' });
  });
});

describe('Apple', () => {
  test('a token is refused with the hash from its own nonce claim in place of the nonce', async () => {
    const credentials = await issueCredentials('apple');

    await expectRefusal({ ...credentials, nonce: decodeJwt(credentials.identityToken).nonce });
  });

  test('a token without a nonce claim is refused', async () => {
    await expectRefusal(await issueCredentials('apple', { nonce: undefined }));
  });

  test('an unknown authorization code is refused', async () => {
    await expectRefusal({ ...(await issueCredentials('apple')), authorizationCode: 'unknown' });
  });

  test('an outage is answered with 503', async () => {
    const credentials = await issueCredentials('apple');
    identityServer.startOutage();

    await expect(auth.createSession(credentials)).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });

  test('deleting the account revokes its refresh token', async () => {
    const credentials = await issueCredentials('apple');
    const { token } = await auth.createSession(credentials);

    await server.createApi(token).account.delete();
    await server.waitForJobs();

    expect(identityServer.revokedRefreshTokens).toEqual([`refresh-token-for-${credentials.authorizationCode}`]);
  });
});

test('an unreachable key server is not mistaken for an invalid token', async () => {
  const provider = createGoogleIdentityProvider({ keySetUrl: `${identityServer.url}/auth/keys`, clientIds: ['id'] });
  const { identityToken } = await issueCredentials('google');
  identityServer.startOutage();

  await expect(provider.verifyIdentityToken(identityToken, TEST_START_TIME)).rejects.toThrow(/JSON Web Key Set/);
});
