import { createIdentityTokenVerifier, type IdentityTokenVerifier } from './identityToken';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** There is no nonce to check, because the app's Google Sign-In library cannot set one. */
export type GoogleIdentityProvider = { verifyIdentityToken: IdentityTokenVerifier };

type GoogleOptions = { keySetUrl: string; clientIds: string[] };

export function createGoogleIdentityProvider({ keySetUrl, clientIds }: GoogleOptions): GoogleIdentityProvider {
  return { verifyIdentityToken: createIdentityTokenVerifier({ keySetUrl, issuers: ISSUERS, audiences: clientIds }) };
}
