import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import type { Store } from '@table-tennis/contract';
import * as v from 'valibot';
import type { Environment } from '../config';
import { parseOptionalEnvironment, PrivateKeySchema } from './optionalEnvironment';
import { createAppStoreVerifier } from './stores/appStoreVerifier';
import { createGooglePlayVerifier } from './stores/googlePlayVerifier';
import type { PurchaseVerifier } from './stores/purchaseVerifier';

/** A store without configuration is null. */
export type PurchaseVerifiers = Record<Store, PurchaseVerifier | null>;

const FlagSchema = v.pipe(
  v.optional(v.picklist(['true', 'false'], 'must be true or false'), 'false'),
  v.transform((text) => text === 'true'),
);

const AppStoreEnvironmentSchema = v.object({
  APPLICATION_ID: v.string(),
  APP_STORE_APP_ID: v.pipe(v.string(), v.digits('must be a whole number'), v.transform(Number)),
  APP_STORE_ISSUER_ID: v.string(),
  APP_STORE_KEY_ID: v.string(),
  APP_STORE_PRIVATE_KEY: PrivateKeySchema,
  APP_STORE_ROOT_CERTIFICATE_PATHS: v.string(),
  ACCEPT_TEST_PURCHASES: FlagSchema,
});

const GooglePlayEnvironmentSchema = v.object({
  APPLICATION_ID: v.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: v.string(),
  GOOGLE_PLAY_PRIVATE_KEY: PrivateKeySchema,
  ACCEPT_TEST_PURCHASES: FlagSchema,
});

export function createPurchaseVerifiers(environment: Environment): PurchaseVerifiers {
  return { appStore: configureAppStore(environment), googlePlay: configureGooglePlay(environment) };
}

function configureAppStore(environment: Environment): PurchaseVerifier | null {
  const variables = parseOptionalEnvironment(AppStoreEnvironmentSchema, environment, 'APP_STORE_');
  if (variables === null) return null;
  return createAppStoreVerifier({
    bundleId: variables.APPLICATION_ID,
    appId: variables.APP_STORE_APP_ID,
    rootCertificates: variables.APP_STORE_ROOT_CERTIFICATE_PATHS.split(',').map((path) => readFileSync(path.trim())),
    checksCertificateRevocation: true,
    acceptsTestPurchases: variables.ACCEPT_TEST_PURCHASES,
    createApiClient: (storeEnvironment) =>
      new AppStoreServerAPIClient(
        variables.APP_STORE_PRIVATE_KEY,
        variables.APP_STORE_KEY_ID,
        variables.APP_STORE_ISSUER_ID,
        variables.APPLICATION_ID,
        storeEnvironment,
      ),
  });
}

function configureGooglePlay(environment: Environment): PurchaseVerifier | null {
  const variables = parseOptionalEnvironment(GooglePlayEnvironmentSchema, environment, 'GOOGLE_PLAY_');
  if (variables === null) return null;
  return createGooglePlayVerifier({
    packageName: variables.APPLICATION_ID,
    clientEmail: variables.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: variables.GOOGLE_PLAY_PRIVATE_KEY,
    acceptsTestPurchases: variables.ACCEPT_TEST_PURCHASES,
    fetch,
  });
}
