import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { EMAIL_CODE_LENGTHS, type EmailCodeKind, type Language } from '@table-tennis/contract';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { EmailCodePurpose } from '../../database/schema.generated';
import { runTransaction } from '../../database/transactions';
import { createApiError } from '../../errors';
import { defineJob, enqueueJob } from '../../jobs/job';
import { sendMailFromJob } from '../../jobs/sendMailFromJob';
import type { RateLimit } from '../../rateLimiter';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../time';
import { composeCodeMail } from './codeMail';

const CODE_LIFETIMES_MS: Record<EmailCodeKind, number> = { standard: 10 * MINUTE_MS, backup: 6 * HOUR_MS };
/** A backup code has no such limit: it is too long to guess, so nobody can invalidate it with wrong attempts. */
const MAX_STANDARD_ATTEMPT_COUNT = 5;
// A whole club shares one IP address: this allows 100 sign-ins an hour, each with some typos.
const IP_ATTEMPT_LIMIT: RateLimit = { name: 'codeAttemptsPerIpAddress', maxCount: 500, windowSeconds: 3_600 };
// The priority keeps a code from expiring behind a backlog of pushes. The attempts span about 3.5 hours.
const MAIL_JOB_OPTIONS = { priority: -1, maxAttempts: 10 };

export type CodeRequest = { email: string; purpose: EmailCodePurpose; ipAddress: string };

/** A standard code replaces the previous one. While a backup code is valid, no second one is issued. */
export async function issueEmailCode(
  { db, clock }: ServerContext,
  { email, purpose, language }: CodeRequest & { language: Language },
  kind: EmailCodeKind,
): Promise<void> {
  const now = clock.getNow();
  const newCode = {
    requestId: randomUUID(),
    language,
    codeHash: null,
    attemptCount: 0,
    requestedAt: now,
    expiresAt: addMilliseconds(now, CODE_LIFETIMES_MS[kind]),
  };
  await runTransaction(db, async (transaction) => {
    const issuedCode = await transaction
      .insertInto('emailCodes')
      .values({ email, purpose, kind, ...newCode })
      .onConflict((conflict) => {
        const update = conflict.columns(['email', 'purpose', 'kind']).doUpdateSet(newCode);
        return kind === 'standard' ? update : update.where('emailCodes.expiresAt', '<=', now);
      })
      .returning('requestId')
      .executeTakeFirst();
    if (issuedCode !== undefined) await enqueueJob(transaction, sendEmailCodeJob, issuedCode, MAIL_JOB_OPTIONS);
  });
}

/** The job generates the code, so that the job queue never stores one. */
export const sendEmailCodeJob = defineJob(
  'sendEmailCode',
  v.object({ requestId: v.string() }),
  async (context, { requestId }) => {
    const { db, clock } = context;
    const request = await db
      .selectFrom('emailCodes')
      .select(['email', 'purpose', 'kind', 'language'])
      .where('requestId', '=', requestId)
      .where('expiresAt', '>', clock.getNow())
      .executeTakeFirst();
    if (request === undefined) return;

    const code = Array.from({ length: EMAIL_CODE_LENGTHS[request.kind] }, () => randomInt(10)).join('');
    await db
      .updateTable('emailCodes')
      .set({ codeHash: hashCode(context, requestId, code) })
      .where('requestId', '=', requestId)
      .execute();
    await sendMailFromJob(context, composeCodeMail({ ...request, code, lifetimeMs: CODE_LIFETIMES_MS[request.kind] }));
  },
);

/** Consumes a valid code and returns the language it was requested in. Throws INVALID_CODE otherwise. */
export async function consumeEmailCode(
  context: ServerContext,
  { email, purpose, ipAddress, code }: CodeRequest & { code: string },
): Promise<Language> {
  await context.rateLimiter.consume(IP_ATTEMPT_LIMIT, ipAddress);
  const kind = code.length === EMAIL_CODE_LENGTHS.backup ? 'backup' : 'standard';
  // Counting the attempt first keeps concurrent guesses within MAX_STANDARD_ATTEMPT_COUNT.
  const storedCode = await context.db
    .updateTable('emailCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('kind', '=', kind)
    .where('expiresAt', '>', context.clock.getNow())
    .$if(kind === 'standard', (query) => query.where('attemptCount', '<', MAX_STANDARD_ATTEMPT_COUNT))
    .returning(['requestId', 'codeHash', 'language'])
    .executeTakeFirst();

  if (storedCode?.codeHash && timingSafeEqual(storedCode.codeHash, hashCode(context, storedCode.requestId, code))) {
    const { numDeletedRows } = await context.db
      .deleteFrom('emailCodes')
      .where('requestId', '=', storedCode.requestId)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) return storedCode.language;
  }
  throw createApiError(
    'INVALID_CODE',
    `code is wrong, expired, used, or has had ${MAX_STANDARD_ATTEMPT_COUNT} attempts`,
  );
}

function hashCode({ keys }: ServerContext, requestId: string, code: string): Buffer {
  return keys.computeKeyedHash(`${requestId}:${code}`);
}
