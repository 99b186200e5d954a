import { useLingui } from '@lingui/react/macro';
import {
  FREE_MATCHES_PER_MONTH,
  isSamePlan,
  type BillingPeriod,
  type PaidTier,
  type Plan,
} from '@table-tennis/contract';
import { radii, sizes } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import type { Offering } from '../../adapters/billing';
import { Badge, CARD_PADDING, Column, DisplayText, Row, SegmentedControl, SkeletonBlock, Text } from '../../ui';
import { useFormat } from '../common/useFormat';
import { useAllowance } from '../me/useAllowance';
import { calculateAnnualSavingPercent, findOffering } from './offerings';
import { PlanCard } from './PlanCard';

type PlanPickerProps = {
  offerings: Offering[];
  /** In the order of their cards. */
  tiers: PaidTier[];
  selectedPlan: Plan;
  currentPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
};

export function PlanPicker({ offerings, tiers, selectedPlan, currentPlan, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useLingui();
  const { formatPercent } = useFormat();
  const isOnFreeTier = useAllowance()?.tier === 'free';
  const savingPercent = calculateAnnualSavingPercent(offerings, selectedPlan.tier);
  const saving = formatPercent(savingPercent / 100);
  const periodOfferings = tiers.flatMap((tier) => findOffering(offerings, { ...selectedPlan, tier }) ?? []);

  return (
    <>
      <SegmentedControl<BillingPeriod>
        label={t`Billing period`}
        options={[
          { value: 'monthly', label: t`Monthly` },
          { value: 'annual', label: savingPercent > 0 ? t`Annual · save ${saving}` : t`Annual` },
        ]}
        value={selectedPlan.period}
        onChange={(period) => onSelect({ ...selectedPlan, period })}
      />
      <Column role="radiogroup" aria-label={t`Subscription`} gap={sizes.cardGap}>
        {periodOfferings.map((offering) => (
          <PlanCard
            key={offering.tier}
            offering={offering}
            isSelected={offering.tier === selectedPlan.tier}
            isCurrent={currentPlan !== undefined && isSamePlan(offering, currentPlan)}
            onSelect={() => onSelect({ ...selectedPlan, tier: offering.tier })}
          />
        ))}
      </Column>
      <Row gap={12} style={{ paddingHorizontal: CARD_PADDING }}>
        <Column flex={1}>
          <DisplayText size={22}>{t({ message: 'Free', context: 'subscription tier' })}</DisplayText>
          <Text variant="caption" color="textMuted">
            {t`${FREE_MATCHES_PER_MONTH} matches a month · 30 days of stats`}
          </Text>
        </Column>
        {isOnFreeTier && <Badge label={t`Your plan`} />}
      </Row>
    </>
  );
}

export function PlanPickerSkeleton(): ReactNode {
  const { t } = useLingui();
  return (
    <Column accessible role="progressbar" aria-label={t`Loading`} gap={sizes.cardGap}>
      <SkeletonBlock height={46} radius={radii.button} />
      <SkeletonBlock height={96} radius={radii.card} />
      <SkeletonBlock height={150} radius={radii.card} />
    </Column>
  );
}
