import * as v from 'valibot';
import type { Environment } from '../config';
import { createAppleIdentityProvider, type AppleIdentityProvider } from './identity/apple';
import { createGoogleIdentityProvider, type GoogleIdentityProvider } from './identity/google';
import { parseOptionalEnvironment, PrivateKeySchema } from './optionalEnvironment';

/** A provider without configuration is null. */
export type IdentityProviders = { apple: AppleIdentityProvider | null; google: GoogleIdentityProvider | null };

const AppleEnvironmentSchema = v.object({
  APPLICATION_ID: v.string(),
  APPLE_TEAM_ID: v.string(),
  APPLE_SIGN_IN_KEY_ID: v.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: PrivateKeySchema,
});

const GoogleEnvironmentSchema = v.object({ GOOGLE_SIGN_IN_CLIENT_IDS: v.string() });

export function createIdentityProviders(environment: Environment): IdentityProviders {
  const appleVariables = parseOptionalEnvironment(AppleEnvironmentSchema, environment, 'APPLE_SIGN_IN_');
  const googleVariables = parseOptionalEnvironment(GoogleEnvironmentSchema, environment, 'GOOGLE_SIGN_IN_');
  return {
    apple:
      appleVariables &&
      createAppleIdentityProvider({
        baseUrl: 'https://appleid.apple.com',
        bundleId: appleVariables.APPLICATION_ID,
        teamId: appleVariables.APPLE_TEAM_ID,
        keyId: appleVariables.APPLE_SIGN_IN_KEY_ID,
        privateKey: appleVariables.APPLE_SIGN_IN_PRIVATE_KEY,
      }),
    google:
      googleVariables &&
      createGoogleIdentityProvider({
        keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
        clientIds: googleVariables.GOOGLE_SIGN_IN_CLIENT_IDS.split(',').map((clientId) => clientId.trim()),
      }),
  };
}
