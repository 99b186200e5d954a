import type { Tier } from '@table-tennis/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context';

/** The tier of the query's `users` row at `now`: free once the subscription has expired. */
export function buildEffectiveTier(now: Date): RawBuilder<Tier> {
  return sql<Tier>`get_effective_tier(users.tier, users.tier_expires_at, ${now})`;
}

export async function getUserTier({ db, clock }: ServerContext, userId: string): Promise<Tier> {
  const user = await db
    .selectFrom('users')
    .select(buildEffectiveTier(clock.getNow()).as('tier'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.tier;
}
