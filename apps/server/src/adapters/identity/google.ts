import type { JWTPayload } from 'jose';
import { createIdentityTokenVerifier, type IdentityTokenVerifier } from './identityToken';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** There is no nonce to check, because the app's Google Sign-In library cannot set one. */
export type GoogleIdentityProvider = { verifyIdentityToken: IdentityTokenVerifier };

type GoogleOptions = { keySetUrl: string; clientIds: string[] };

export function createGoogleIdentityProvider({ keySetUrl, clientIds }: GoogleOptions): GoogleIdentityProvider {
  return {
    verifyIdentityToken: createIdentityTokenVerifier({
      keySetUrl,
      issuers: ISSUERS,
      audiences: clientIds,
      isEmailAuthoritative,
    }),
  };
}

/** Google hosts Gmail and Workspace (`hd`) addresses. It checked any other only once, and its owner may have changed. */
function isEmailAuthoritative({ email, hd }: JWTPayload): boolean {
  return typeof hd === 'string' || (typeof email === 'string' && /@(gmail|googlemail)\.com$/i.test(email));
}
