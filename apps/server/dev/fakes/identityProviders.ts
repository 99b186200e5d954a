import type { VerifiedIdentity } from '../../src/adapters/identity/identityToken';
import type { IdentityProviders } from '../../src/adapters/identityProviders';
import { addMilliseconds, HOUR_MS } from '../../src/time';

export type FakeIdentityProviders = IdentityProviders & {
  revokedRefreshTokens: string[];
  /** While false, Apple does not answer a revocation. */
  setReachable: (isReachable: boolean) => void;
};

/** Accepts the tokens of the app's fake sign-in providers: 'fake.<tokenId>.<email>'. */
function verifyFakeToken(identityToken: string, now: Date): Promise<VerifiedIdentity | null> {
  const email = /^fake\.[^.]+\.(\S+@\S+)$/.exec(identityToken)?.[1]?.toLowerCase();
  if (email === undefined) return Promise.resolve(null);
  return Promise.resolve({
    subject: email,
    verifiedEmail: email,
    nonce: null,
    expiresAt: addMilliseconds(now, HOUR_MS),
  });
}

export function createFakeIdentityProviders(): FakeIdentityProviders {
  const revokedRefreshTokens: string[] = [];
  let isReachable = true;
  return {
    apple: {
      verifyIdentityToken: (identityToken, _nonce, now) => verifyFakeToken(identityToken, now),
      redeemAuthorizationCode: (authorizationCode) => Promise.resolve(`refresh-token-for-${authorizationCode}`),
      revokeRefreshToken(refreshToken) {
        if (!isReachable) return Promise.reject(new Error('The fake identity provider is unreachable'));
        revokedRefreshTokens.push(refreshToken);
        return Promise.resolve();
      },
    },
    google: { verifyIdentityToken: verifyFakeToken },
    revokedRefreshTokens,
    setReachable: (value) => void (isReachable = value),
  };
}
