import type { VerifiedIdentity } from '../../src/adapters/identity/identityToken';
import type { IdentityProviders } from '../../src/adapters/identityProviders';
import { addMilliseconds, HOUR_MS } from '../../src/time';

const UNVERIFIED_EMAIL_SUFFIX = '@example.org';

export type FakeIdentityProviders = IdentityProviders & {
  /** While false, a revocation request to Apple fails. */
  setReachable: (isReachable: boolean) => void;
};

/** Accepts the tokens of the app's fake sign-in providers: 'fake.<tokenId>.<email>'. */
function verifyFakeToken(identityToken: string, now: Date): Promise<VerifiedIdentity | null> {
  const email = /^fake\.[^.]+\.(\S+@\S+)$/.exec(identityToken)?.[1]?.toLowerCase();
  if (email === undefined) return Promise.resolve(null);
  return Promise.resolve({
    subject: email,
    email,
    isEmailVerified: !email.endsWith(UNVERIFIED_EMAIL_SUFFIX),
    nonce: null,
    expiresAt: addMilliseconds(now, HOUR_MS),
  });
}

export function createFakeIdentityProviders(): FakeIdentityProviders {
  let isReachable = true;
  return {
    apple: {
      verifyIdentityToken: (identityToken, _nonce, now) => verifyFakeToken(identityToken, now),
      redeemAuthorizationCode: (authorizationCode) => Promise.resolve(`refresh-token-for-${authorizationCode}`),
      revokeRefreshToken: () =>
        isReachable ? Promise.resolve() : Promise.reject(new Error('The fake identity provider is unreachable')),
    },
    google: { verifyIdentityToken: verifyFakeToken },
    setReachable: (value) => void (isReachable = value),
  };
}
