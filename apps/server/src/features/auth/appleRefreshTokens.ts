import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { defineJob, enqueueJob } from '../../jobs/job';

/** With the job queue's backoff, these attempts span about four days. */
const MAX_REVOCATION_ATTEMPTS = 25;

function deriveEncryptionKey({ config }: ServerContext): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', config.jwtSecret, '', 'apple-refresh-token', 32));
}

export function encryptRefreshToken(context: ServerContext, refreshToken: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(context));
}

/** The payload cannot be an id, because the account's rows are gone when the job runs. */
export const revokeAppleRefreshTokenJob = defineJob(
  'revokeAppleRefreshToken',
  v.object({ encryptedRefreshToken: v.string() }),
  async (context, { encryptedRefreshToken }) => {
    const { plaintext } = await compactDecrypt(encryptedRefreshToken, deriveEncryptionKey(context));
    await context.identityProviders.apple?.revokeRefreshToken(Buffer.from(plaintext).toString());
  },
);

/** Apple requires this when an account is deleted. It is a job, so that an outage at Apple cannot block a deletion. */
export async function enqueueRefreshTokenRevocations(transaction: Database, userId: string): Promise<void> {
  const identities = await transaction
    .selectFrom('identities')
    .select('encryptedRefreshToken')
    .where('userId', '=', userId)
    .execute();
  for (const { encryptedRefreshToken } of identities) {
    if (encryptedRefreshToken === null) continue;
    await enqueueJob(
      transaction,
      revokeAppleRefreshTokenJob,
      { encryptedRefreshToken },
      { maxAttempts: MAX_REVOCATION_ATTEMPTS },
    );
  }
}
