import { LIMITS } from '@table-tennis/contract';
import type { Database } from '../../database/connection';
import { createRateLimitError, type RateLimit } from '../../rateLimiter';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../time';

const NEW_MATCH_LIMIT: RateLimit = {
  name: 'newMatches',
  maxCount: LIMITS.newMatchesPerDay,
  windowSeconds: DAY_MS / SECOND_MS,
};

/**
 * Counts stored matches, the new one included, and not requests: a phone retries a rate-limited upload until it
 * succeeds.
 */
export async function assertWithinCreationLimit(transaction: Database, creatorId: string, now: Date): Promise<void> {
  const excessMatch = await transaction
    .selectFrom('matches')
    .select('receivedAt')
    .where('creatorId', '=', creatorId)
    .where('receivedAt', '>', addMilliseconds(now, -DAY_MS))
    .orderBy('receivedAt', 'desc')
    .offset(NEW_MATCH_LIMIT.maxCount)
    .limit(1)
    .executeTakeFirst();
  if (excessMatch !== undefined)
    throw createRateLimitError(NEW_MATCH_LIMIT, excessMatch.receivedAt.getTime() + DAY_MS - now.getTime());
}
