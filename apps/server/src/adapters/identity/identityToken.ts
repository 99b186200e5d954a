import { EmailSchema } from '@table-tennis/contract';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import * as v from 'valibot';
import { SECOND_MS } from '../../time';

export const PROVIDER_TIMEOUT_MS = 5_000;

/** jose uses its base class for a failed request for the key set. */
const KEY_SET_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const ClaimsSchema = v.object({
  sub: v.pipe(v.string(), v.nonEmpty()),
  exp: v.number(),
  nonce: v.nullish(v.string(), null),
  email: v.fallback(v.nullable(EmailSchema), null),
});

export type VerifiedIdentity = {
  subject: string;
  email: string | null;
  /** Whether the provider guarantees that the user controls `email`. */
  isEmailVerified: boolean;
  nonce: string | null;
  expiresAt: Date;
};

/** Returns null for an invalid token, and throws if the provider's keys cannot be fetched. */
export type IdentityTokenVerifier = (identityToken: string, now: Date) => Promise<VerifiedIdentity | null>;

type VerifierOptions = {
  keySetUrl: string;
  issuers: string[];
  audiences: string[];
  /** Whether `email_verified` in these claims means that the user controls the address now. */
  isEmailAuthoritative: (claims: JWTPayload) => boolean;
};

export function createIdentityTokenVerifier(options: VerifierOptions): IdentityTokenVerifier {
  const { keySetUrl, issuers, audiences, isEmailAuthoritative } = options;
  const keySet = createRemoteJWKSet(new URL(keySetUrl), { timeoutDuration: PROVIDER_TIMEOUT_MS });
  return async (identityToken, now) => {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: audiences,
        currentDate: now,
      });
      return convertClaims(payload, isEmailAuthoritative(payload));
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) return null;
      throw error;
    }
  };
}

function convertClaims(claims: JWTPayload, isEmailAuthoritative: boolean): VerifiedIdentity | null {
  const result = v.safeParse(ClaimsSchema, claims);
  if (!result.success) return null;
  const { sub, exp, email, nonce } = result.output;
  // Apple sends email_verified as a boolean or as a string.
  const isEmailVerified = isEmailAuthoritative && (claims.email_verified === true || claims.email_verified === 'true');
  return { subject: sub, email, isEmailVerified, nonce, expiresAt: new Date(exp * SECOND_MS) };
}
