import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { createApiError, type ApiError } from './errors';
import type { Keys } from './keys';
import { SECOND_MS } from './time';

export type RateLimit = { name: string; maxCount: number; windowSeconds: number };

/** Each function throws TOO_MANY_REQUESTS, with `data.retryAfterSeconds`. */
export type RateLimiter = {
  /** Counts one use of `limit` by `subject`, across all server instances. Call it outside a transaction. */
  consume: (limit: RateLimit, subject: string) => Promise<void>;
  /** Like `consume`, but a `value` that was accepted for `subject` within the window is not counted again. */
  consumeDistinct: (limit: RateLimit, subject: string, value: string) => Promise<void>;
  /** Counts one request or socket message by `subject`, in this instance's memory. */
  consumeRequest: (subject: string) => Promise<void>;
};

export function createRateLimiter(pool: pg.Pool, keys: Keys, requestsPerMinute: number): RateLimiter {
  const requestLimit: RateLimit = { name: 'requests', maxCount: requestsPerMinute, windowSeconds: 60 };
  const requestLimiter = new RateLimiterMemory({ points: requestLimit.maxCount, duration: requestLimit.windowSeconds });

  function createSharedLimiter(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });
  }

  /** A key is hashed because it can hold an email address, an IP address or a geohash. */
  function hashKey(key: string): string {
    return keys.computeKeyedHash(key).toString('base64url');
  }

  return {
    consume: (limit, subject) => consumeOrThrow(createSharedLimiter(limit), limit, hashKey(subject)),
    async consumeDistinct(limit, subject, value) {
      const limiter = createSharedLimiter(limit);
      const valueKey = hashKey(`${subject}:${value}`);
      if ((await limiter.get(valueKey)) !== null) return;
      await consumeOrThrow(limiter, limit, hashKey(subject));
      await limiter.set(valueKey, 1, limit.windowSeconds);
    },
    consumeRequest: (subject) => consumeOrThrow(requestLimiter, requestLimit, subject),
  };
}

async function consumeOrThrow(limiter: RateLimiterAbstract, limit: RateLimit, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw createRateLimitError(limit, error.msBeforeNext);
  }
}

export function createRateLimitError(limit: RateLimit, retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.ceil(retryAfterMs / SECOND_MS);
  return createApiError(
    'TOO_MANY_REQUESTS',
    `Limit ${limit.name} of ${limit.maxCount} per ${limit.windowSeconds} s exceeded; retry after ${retryAfterSeconds} s`,
    { retryAfterSeconds },
  );
}
