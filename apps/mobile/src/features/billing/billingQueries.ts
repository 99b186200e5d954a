import type { BillingStatus } from '@table-tennis/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Offering } from '../../adapters/billing';
import { useUserRuntime } from '../../runtime/contexts';

export function useBillingStatusQuery(): UseQueryResult<BillingStatus> {
  return useQuery(useUserRuntime().queries.billing.getStatus.queryOptions());
}

export function useOfferingsQuery(): UseQueryResult<Offering[]> {
  const { billing } = useUserRuntime().adapters;
  // A stored price could differ from the one that the store then bills.
  return useQuery({ queryKey: ['offerings'], queryFn: billing.getOfferings, meta: { persistence: 'never' } });
}
