import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { generateTestKeys } from '../../test/vendors/loopbackServer';
import { createIdentityProviders } from './identityProviders';
import { PrivateKeySchema } from './optionalEnvironment';
import { createPurchaseVerifiers } from './purchaseVerifiers';

// These variables configure app links, and must not switch on a store or a provider.
const environment = {
  APPLICATION_ID: 'com.example.app',
  APPLE_TEAM_ID: 'TEAM123456',
  APP_STORE_URL: 'https://store.example.com',
  APP_STORE_KEY_ID: '',
};
const server = await setUpTestServer({
  adapters: {
    identityProviders: createIdentityProviders(environment),
    purchaseVerifiers: createPurchaseVerifiers(environment),
  },
});

describe('a production server without keys for Apple and Google', () => {
  test('offers no sign-in provider', async () => {
    expect(await server.anonymousApi.auth.listProviders()).toEqual({ providers: [] });
  });

  test('refuses a fake identity token', async () => {
    await expect(
      server.anonymousApi.auth.createSession({ provider: 'google', identityToken: 'fake.1.mara@example.com' }),
    ).rejects.toMatchObject({ code: 'FEATURE_DISABLED' });
  });

  test('offers no store', async () => {
    const { api } = await server.createPlayer();

    expect(await api.billing.getStatus()).toEqual({ enabledStores: [], subscription: null });
  });

  test('refuses a fake purchase', async () => {
    const { id, api } = await server.createPlayer();

    await expect(
      api.billing.recordPurchase({ store: 'appStore', purchaseToken: `fake:pro_annual:${id}` }),
    ).rejects.toMatchObject({ code: 'FEATURE_DISABLED' });
  });
});

test('an incomplete configuration is an error that names the missing variables', () => {
  expect(() => createPurchaseVerifiers({ GOOGLE_PLAY_CLIENT_EMAIL: 'verifier@example.com' })).toThrow(
    /APPLICATION_ID is required\s+GOOGLE_PLAY_PRIVATE_KEY is required/,
  );
});

test('the error for a malformed private key does not quote it', () => {
  const variables = { ...environment, APPLE_SIGN_IN_KEY_ID: 'KEY1234567', APPLE_SIGN_IN_PRIVATE_KEY: 'secret' };

  expect(() => createIdentityProviders(variables)).toThrow(
    /^Invalid environment variables:\s+APPLE_SIGN_IN_PRIVATE_KEY must be a private key in PEM format$/,
  );
});

test('a private key can be given on one line', () => {
  const { privatePem } = generateTestKeys('ec');

  expect(v.parse(PrivateKeySchema, privatePem.replaceAll('\n', '\\n'))).toBe(privatePem);
});
