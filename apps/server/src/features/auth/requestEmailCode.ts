import { EMAIL_CODE_RESEND_SECONDS, type Language } from '@table-tennis/contract';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { createApiError } from '../../errors';
import { createRateLimitError, type RateLimit } from '../../rateLimiter';
import { SECOND_MS } from '../../time';
import { issueEmailCode, type CodeRequest } from './emailCodes';

const RESEND_LIMIT: RateLimit = { name: 'codeResends', maxCount: 1, windowSeconds: EMAIL_CODE_RESEND_SECONDS };
const HOURLY_ADDRESS_LIMIT: RateLimit = { name: 'codesPerAddressHourly', maxCount: 8, windowSeconds: 3_600 };
const DAILY_ADDRESS_LIMIT: RateLimit = { name: 'codesPerAddressDaily', maxCount: 20, windowSeconds: 86_400 };
// A whole club shares one IP address: this allows 100 sign-ins an hour, each with a resend.
const IP_CODE_LIMIT: RateLimit = { name: 'codesPerIpAddress', maxCount: 200, windowSeconds: 3_600 };

const RateLimitErrorSchema = v.object({ message: v.string(), data: v.object({ retryAfterSeconds: v.number() }) });

/**
 * Mails a standard code, whether or not an account exists. Anyone can exhaust the limits of an address, so a request
 * beyond them still ensures that its owner has a valid backup code, before it throws TOO_MANY_REQUESTS.
 */
export async function requestEmailCode(
  context: ServerContext,
  request: CodeRequest & { language: Language },
): Promise<void> {
  await context.rateLimiter.consume(IP_CODE_LIMIT, request.ipAddress);
  await assertResendIsAllowed(context, request);
  try {
    await context.rateLimiter.consume(HOURLY_ADDRESS_LIMIT, request.email);
    await context.rateLimiter.consume(DAILY_ADDRESS_LIMIT, request.email);
  } catch (error) {
    if (!v.is(RateLimitErrorSchema, error)) throw error;
    await issueEmailCode(context, request, 'backup');
    throw createApiError('TOO_MANY_REQUESTS', error.message, { ...error.data, hasBackupCode: true });
  }
  await issueEmailCode(context, request, 'standard');
}

async function assertResendIsAllowed({ db, clock }: ServerContext, { email, purpose }: CodeRequest): Promise<void> {
  const previousCode = await db
    .selectFrom('emailCodes')
    .select('requestedAt')
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('kind', '=', 'standard')
    .executeTakeFirst();
  if (previousCode === undefined) return;

  const elapsedMs = clock.getNow().getTime() - previousCode.requestedAt.getTime();
  const retryAfterMs = RESEND_LIMIT.windowSeconds * SECOND_MS - elapsedMs;
  if (retryAfterMs > 0) throw createRateLimitError(RESEND_LIMIT, retryAfterMs);
}
