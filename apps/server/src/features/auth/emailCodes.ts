import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_RESEND_SECONDS, type Language } from '@table-tennis/contract';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { EmailCodePurpose } from '../../database/schema.generated';
import { runTransaction } from '../../database/transactions';
import { createApiError } from '../../errors';
import { defineJob, enqueueJob } from '../../jobs/job';
import { createRateLimitError, type RateLimit } from '../../rateLimiter';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../time';
import { composeCodeMail } from './codeMail';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
// Ahead of all other jobs, so that a code does not expire behind a backlog of pushes.
const MAIL_JOB_PRIORITY = -1;

const RESEND_LIMIT: RateLimit = { name: 'codeResends', maxCount: 1, windowSeconds: SIGN_IN_CODE_RESEND_SECONDS };
const HOURLY_ADDRESS_LIMIT: RateLimit = { name: 'codesPerAddressHourly', maxCount: 8, windowSeconds: 3_600 };
const DAILY_ADDRESS_LIMIT: RateLimit = { name: 'codesPerAddressDaily', maxCount: 20, windowSeconds: 86_400 };
// A whole club shares one IP address: these allow 100 sign-ins an hour, each with a resend and some typos.
const IP_CODE_LIMIT: RateLimit = { name: 'codesPerIpAddress', maxCount: 200, windowSeconds: 3_600 };
const IP_ATTEMPT_LIMIT: RateLimit = { name: 'codeAttemptsPerIpAddress', maxCount: 500, windowSeconds: 3_600 };

type CodeRequest = { email: string; purpose: EmailCodePurpose; ipAddress: string };

/** Mails a new code and invalidates the previous one. It behaves the same whether or not an account exists. */
export async function requestEmailCode(
  context: ServerContext,
  request: CodeRequest & { language: Language },
): Promise<void> {
  const { email, purpose, language, ipAddress } = request;
  const now = context.clock.getNow();
  await context.rateLimiter.consume(IP_CODE_LIMIT, ipAddress);
  await assertResendIsAllowed(context, request, now);
  await context.rateLimiter.consume(HOURLY_ADDRESS_LIMIT, email);
  await context.rateLimiter.consume(DAILY_ADDRESS_LIMIT, email);

  const newCode = {
    requestId: randomUUID(),
    language,
    codeHash: null,
    attemptCount: 0,
    requestedAt: now,
    expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await runTransaction(context.db, async (transaction) => {
    await transaction
      .insertInto('emailCodes')
      .values({ email, purpose, ...newCode })
      .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(newCode))
      .execute();
    await enqueueJob(transaction, sendEmailCodeJob, { requestId: newCode.requestId }, { priority: MAIL_JOB_PRIORITY });
  });
}

async function assertResendIsAllowed({ db }: ServerContext, { email, purpose }: CodeRequest, now: Date): Promise<void> {
  const previousCode = await db
    .selectFrom('emailCodes')
    .select('requestedAt')
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .executeTakeFirst();
  if (previousCode === undefined) return;

  const retryAfterMs = previousCode.requestedAt.getTime() + RESEND_LIMIT.windowSeconds * SECOND_MS - now.getTime();
  if (retryAfterMs > 0) throw createRateLimitError(RESEND_LIMIT, retryAfterMs);
}

/** The job generates the code, so that the job queue never stores one. */
export const sendEmailCodeJob = defineJob(
  'sendEmailCode',
  v.object({ requestId: v.string() }),
  async (context, { requestId }) => {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const request = await context.db
      .updateTable('emailCodes')
      .set({ codeHash: hashCode(context, requestId, code) })
      .where('requestId', '=', requestId)
      .where('expiresAt', '>', context.clock.getNow())
      .returning(['email', 'purpose', 'language'])
      .executeTakeFirst();
    if (request === undefined) return;

    await context.mailer.sendMail({
      to: request.email,
      ...composeCodeMail({ ...request, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
    });
  },
);

/** Uses up a valid code and returns the language it was requested in. Throws INVALID_CODE otherwise. */
export async function consumeEmailCode(
  context: ServerContext,
  { email, purpose, ipAddress, code }: CodeRequest & { code: string },
): Promise<Language> {
  await context.rateLimiter.consume(IP_ATTEMPT_LIMIT, ipAddress);
  // Counting the attempt first keeps concurrent guesses within MAX_ATTEMPT_COUNT.
  const storedCode = await context.db
    .updateTable('emailCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', context.clock.getNow())
    .returning(['requestId', 'codeHash', 'language'])
    .executeTakeFirst();

  if (storedCode?.codeHash && timingSafeEqual(storedCode.codeHash, hashCode(context, storedCode.requestId, code))) {
    const { numDeletedRows } = await context.db
      .deleteFrom('emailCodes')
      .where('requestId', '=', storedCode.requestId)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) return storedCode.language;
  }
  throw createApiError('INVALID_CODE', `code is wrong, expired, used, or has had ${MAX_ATTEMPT_COUNT} attempts`);
}

function hashCode({ keys }: ServerContext, requestId: string, code: string): Buffer {
  return keys.computeKeyedHash(`${requestId}:${code}`);
}
