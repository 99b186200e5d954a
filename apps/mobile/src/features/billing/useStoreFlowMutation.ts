import { useLingui } from '@lingui/react/macro';
import { isSamePlan, type Plan } from '@table-tennis/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useUserRuntime } from '../../runtime/contexts';
import { showToast } from '../../ui';
import { PAID_TIER_NAMES } from './offerings';
import type { PurchaseOutcome } from './purchaseSync';

/** Buys a plan or restores purchases. A success is shown as a toast, because it usually closes the paywall. */
export function useStoreFlowMutation(): UseMutationResult<PurchaseOutcome, Error, Plan | 'restore'> {
  const { t } = useLingui();
  const { services, queries, queryClient } = useUserRuntime();
  const { purchasePlan, restorePurchases } = services.purchaseSync;

  return useMutation({
    mutationFn: (request: Plan | 'restore') => (request === 'restore' ? restorePurchases() : purchasePlan(request)),
    onSuccess: (outcome, request) => {
      const activePlan = queryClient.getQueryData(queries.billing.getStatus.queryKey())?.subscription?.plan;
      if (outcome !== 'recorded' || activePlan === undefined) return;
      const tierName = PAID_TIER_NAMES[activePlan.tier];
      const isChangeDeferred = request !== 'restore' && !isSamePlan(request, activePlan);
      showToast({
        tone: 'positive',
        icon: Sparkles,
        title: isChangeDeferred ? t`Your new plan starts at the next renewal.` : t`You’re on ${tierName}.`,
      });
    },
  });
}
