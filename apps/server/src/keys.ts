import { createHmac, subtle, type webcrypto } from 'node:crypto';

export type Keys = {
  sessionSigningKey: webcrypto.CryptoKey;
  /** Hashes a guessable value, such as a code or an email address, with a key that is not in the database. */
  computeKeyedHash: (value: string) => Buffer;
};

export async function deriveKeys(jwtSecret: string): Promise<Keys> {
  const hashKey = createHmac('sha256', jwtSecret).update('keyed-hash').digest();
  const sessionSigningKey = await subtle.importKey(
    'raw',
    Buffer.from(jwtSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return { sessionSigningKey, computeKeyedHash: (value) => createHmac('sha256', hashKey).update(value).digest() };
}
