import type { MatchViews } from '@table-tennis/client';
import { FREE_MATCHES_PER_MONTH, type CurrentUser, type Tier } from '@table-tennis/contract';
import type { UserContext } from '../../runtime/userRuntime';

const CACHED_TIER_LIFETIME_MS = 72 * 60 * 60 * 1_000;

/** `remainingMatchCount` is null when the tier has no limit. */
export type Allowance = { tier: Tier; remainingMatchCount: number | null };

type AllowanceInputs = {
  user: Pick<CurrentUser, 'tier' | 'remainingMatchCount' | 'quotaResetsAt'>;
  fetchedAtMs: number;
  nowMs: number;
  unsentMatchCount: number;
};

/** Updates the cached user's allowance for later changes: unsent matches, a new month, or 72 h without the server. */
export function calculateAllowance({ user, fetchedAtMs, nowMs, unsentMatchCount }: AllowanceInputs): Allowance {
  if (user.tier !== 'free' && nowMs - fetchedAtMs <= CACHED_TIER_LIFETIME_MS)
    return { tier: user.tier, remainingMatchCount: null };

  const isSameMonth = nowMs < Date.parse(user.quotaResetsAt);
  const knownCount = (isSameMonth ? user.remainingMatchCount : null) ?? FREE_MATCHES_PER_MONTH;
  return { tier: 'free', remainingMatchCount: Math.max(knownCount - unsentMatchCount, 0) };
}

export function countUnchargedMatches(views: MatchViews, userId: string): number {
  return [...views.values()].filter((view) => view.hasPendingQuotaCharge && view.match.creatorId === userId).length;
}

/** For code outside React. It is false if the user has never been fetched: the server stores any played match. */
export function isQuotaUsedUp({ queryClient, queries, matchStore, adapters, userId }: UserContext): boolean {
  const query = queryClient.getQueryState(queries.me.get.queryKey());
  if (query?.data === undefined) return false;
  const unsentMatchCount = countUnchargedMatches(matchStore.views.getState(), userId);
  return (
    calculateAllowance({
      user: query.data,
      fetchedAtMs: query.dataUpdatedAt,
      nowMs: adapters.clock.getNowMs(),
      unsentMatchCount,
    }).remainingMatchCount === 0
  );
}
