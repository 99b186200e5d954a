import { LIMITS } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createRateLimitError, type RateLimit } from '../../rateLimiter';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../time';

const windowSeconds = DAY_MS / SECOND_MS;
const TOTAL_LIMIT: RateLimit = { name: 'newMatches', maxCount: LIMITS.newMatchesPerDay, windowSeconds };
const PLAYER_LIMIT: RateLimit = {
  name: 'newMatchesWithPlayer',
  maxCount: LIMITS.newMatchesWithPlayerPerDay,
  windowSeconds,
};

/**
 * Nobody consents to being named in a match, so this bounds what one creator can record about another player.
 * It counts stored matches, the new one included, and not requests: a phone retries a refused upload until it succeeds.
 */
export async function assertWithinCreationLimits(
  transaction: Database,
  { creatorId, playerIds, now }: { creatorId: string; playerIds: string[]; now: Date },
): Promise<void> {
  const recentMatches = await transaction
    .selectFrom('matches')
    .select([
      'receivedAt',
      sql<string[]>`ARRAY(SELECT user_id FROM match_participants WHERE match_id = matches.id)`.as('participantIds'),
    ])
    .where('creatorId', '=', creatorId)
    .where('receivedAt', '>', addMilliseconds(now, -DAY_MS))
    .orderBy('receivedAt', 'desc')
    .execute();

  assertWithinLimit(TOTAL_LIMIT, recentMatches, now);
  for (const playerId of playerIds) {
    if (playerId === creatorId) continue;
    const sharedMatches = recentMatches.filter((match) => match.participantIds.includes(playerId));
    assertWithinLimit(PLAYER_LIMIT, sharedMatches, now);
  }
}

/** `matches` is sorted newest first. */
function assertWithinLimit(limit: RateLimit, matches: { receivedAt: Date }[], now: Date): void {
  const excessMatch = matches[limit.maxCount];
  if (excessMatch !== undefined)
    throw createRateLimitError(limit, excessMatch.receivedAt.getTime() + DAY_MS - now.getTime());
}
