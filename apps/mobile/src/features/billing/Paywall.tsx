import { useLingui } from '@lingui/react/macro';
import { isSamePlan, type Plan, type Subscription } from '@table-tennis/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../runtime/contexts';
import { Button, MessageCard, ScreenHeader, ScrollScreen, TextButton } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { useBillingStatusQuery, useOfferingsQuery } from './billingQueries';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { findOffering } from './offerings';
import { OutcomeBanner } from './OutcomeBanner';
import { PaywallIntro, type PaywallReason } from './PaywallIntro';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { PurchaseButton } from './PurchaseButton';
import { useStoreFlowMutation } from './useStoreFlowMutation';

function isProRequired(reason: PaywallReason | undefined): boolean {
  return reason === 'statistics' || reason === 'coach';
}

function getDefaultPlan(reason: PaywallReason | undefined, subscription: Subscription | null): Plan {
  const plan = subscription?.renewalPlan ?? subscription?.plan ?? { tier: 'plus', period: 'annual' };
  return isProRequired(reason) ? { ...plan, tier: 'pro' } : plan;
}

/** Without a `reason`, it is the Subscription screen of Settings. */
export function Paywall({ reason, onSubscribed }: { reason?: PaywallReason; onSubscribed?: () => void }): ReactNode {
  const { t } = useLingui();
  const { store } = useAdapters().billing;
  const statusQuery = useBillingStatusQuery();
  const offeringsQuery = useOfferingsQuery();
  const storeFlow = useStoreFlowMutation();
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);

  const subscription = statusQuery.data?.subscription ?? null;
  const isStoreEnabled = statusQuery.data?.enabledStores.includes(store) ?? false;
  // One store cannot replace another's subscription, so a purchase here would be billed on top of it.
  const isBilledByOtherStore = subscription !== null && subscription.store !== store;
  const offerings = isStoreEnabled && !isBilledByOtherStore ? offeringsQuery.data : [];
  const selectedPlan = chosenPlan ?? getDefaultPlan(reason, subscription);
  const isSelectedPlanOwned =
    subscription !== null && isSamePlan(selectedPlan, subscription.renewalPlan ?? subscription.plan);
  const offeringToBuy = isSelectedPlanOwned ? undefined : findOffering(offerings ?? [], selectedPlan);

  // A pending or unconfirmed purchase can go through while this screen is open.
  const hasPurchaseArrived = isSelectedPlanOwned && storeFlow.variables !== 'restore';

  function startStoreFlow(request: Plan | 'restore'): void {
    storeFlow.mutate(request, {
      onSuccess: (outcome) => {
        if (outcome === 'recorded') onSubscribed?.();
      },
    });
  }

  function renderPlans(): ReactNode {
    if (statusQuery.data === undefined)
      return (
        <QueryPlaceholder
          query={statusQuery}
          errorTitle={t`Couldn’t load the plans`}
          skeleton={<PlanPickerSkeleton />}
        />
      );
    if (isBilledByOtherStore)
      return (
        <MessageCard
          icon={Store}
          title={t`Bought in another store`}
          message={t`Your plan works on this phone too. To change or cancel it, use the store where you bought it.`}
        />
      );
    if (offerings === undefined && offeringsQuery.isError)
      return (
        <MessageCard
          icon={CloudOff}
          iconColor="negative"
          title={t`Couldn’t reach the store`}
          message={t`Check your connection and that this phone is signed in to its store.`}
        >
          <Button
            variant="outline"
            isCompact
            icon={RefreshCw}
            label={t`Try again`}
            onPress={() => void offeringsQuery.refetch()}
          />
        </MessageCard>
      );
    if (offerings === undefined) return <PlanPickerSkeleton />;
    if (offerings.length === 0)
      return (
        <MessageCard
          icon={Store}
          title={t`Subscriptions aren’t available yet`}
          message={t`Matches that another player starts never count towards your free matches.`}
        />
      );
    return (
      <PlanPicker
        offerings={offerings}
        tiers={isProRequired(reason) ? ['pro', 'plus'] : ['plus', 'pro']}
        selectedPlan={selectedPlan}
        currentPlan={subscription?.plan}
        onSelect={setChosenPlan}
      />
    );
  }

  const restoreButton = isStoreEnabled && (
    <TextButton
      label={t`Restore purchases`}
      isDisabled={storeFlow.isPending}
      onPress={() => startStoreFlow('restore')}
      style={{ maxWidth: 220 }}
    />
  );
  const outcomeBanner = storeFlow.isSuccess && storeFlow.data !== 'recorded' && !hasPurchaseArrived && (
    <OutcomeBanner outcome={storeFlow.data} />
  );
  const hasFooter = outcomeBanner !== false || offeringToBuy !== undefined || subscription !== null;
  const footer = hasFooter && (
    <>
      {outcomeBanner}
      {offeringToBuy === undefined ? (
        subscription !== null && <ManageSubscriptionButton subscription={subscription} />
      ) : (
        <PurchaseButton
          offering={offeringToBuy}
          isPlanChange={subscription !== null}
          isLoading={storeFlow.isPending}
          onPress={() => startStoreFlow(selectedPlan)}
        />
      )}
    </>
  );

  return (
    <ScrollScreen header={<ScreenHeader leading="close" trailing={restoreButton} />} footer={footer}>
      <PaywallIntro reason={reason} subscription={subscription} />
      {renderPlans()}
    </ScrollScreen>
  );
}
