import { isSamePlan, type PaidTier, type Plan } from '@table-tennis/contract';
import type { Offering } from '../../adapters/billing';

export const MONTHS_PER_YEAR = 12;

/** Product names, which are the same in every language. */
export const PAID_TIER_NAMES: Record<PaidTier, string> = { plus: 'Plus', pro: 'Pro' };

export function findOffering(offerings: Offering[], plan: Plan): Offering | undefined {
  return offerings.find((offering) => isSamePlan(offering, plan));
}

/**
 * The saving of the annual price over twelve monthly payments, in whole percent. It is rounded down, so that it
 * never overstates.
 */
export function calculateAnnualSavingPercent(offerings: Offering[], tier: PaidTier): number {
  const monthly = findOffering(offerings, { tier, period: 'monthly' });
  const annual = findOffering(offerings, { tier, period: 'annual' });
  if (monthly === undefined || annual === undefined) return 0;
  const twelveMonthPrice = monthly.price * MONTHS_PER_YEAR;
  return Math.max(Math.floor((100 * (twelveMonthPrice - annual.price)) / twelveMonthPrice), 0);
}
