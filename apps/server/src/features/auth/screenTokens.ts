import { createHash, randomBytes } from 'node:crypto';

const SCREEN_TOKEN_PREFIX = 'screen_';

export function generateScreenToken(): string {
  return SCREEN_TOKEN_PREFIX + randomBytes(32).toString('base64url');
}

export function isScreenToken(token: string): boolean {
  return token.startsWith(SCREEN_TOKEN_PREFIX);
}

/** The token has 256 random bits, so an unkeyed hash is enough, and screens stay paired when JWT_SECRET changes. */
export function hashScreenToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
