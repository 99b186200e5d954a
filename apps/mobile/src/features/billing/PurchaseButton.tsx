import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Offering } from '../../adapters/billing';
import { Button, Text } from '../../ui';
import { PageLink } from '../account/PageLink';
import { useFormat } from '../common/useFormat';
import { PAID_TIER_NAMES } from './offerings';

type PurchaseButtonProps = { offering: Offering; isPlanChange: boolean; isLoading: boolean; onPress: () => void };

/** The button with the billed amount, and the terms that the stores require beside it. */
export function PurchaseButton({ offering, isPlanChange, isLoading, onPress }: PurchaseButtonProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormat();
  const tierName = PAID_TIER_NAMES[offering.tier];
  const price = formatNumber(offering.price, { style: 'currency', currency: offering.currencyCode });
  const isAnnual = offering.period === 'annual';

  return (
    <>
      <Button
        label={isAnnual ? t`Get ${tierName} for ${price} a year` : t`Get ${tierName} for ${price} a month`}
        isLoading={isLoading}
        onPress={onPress}
      />
      <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
        {isPlanChange && `${t`Replaces your current plan.`} `}
        {isAnnual
          ? t`Renews yearly until you cancel in the store.`
          : t`Renews monthly until you cancel in the store.`}{' '}
        <PageLink path="/terms">{t`Terms`}</PageLink>
        {'\u00a0·\u00a0'}
        <PageLink path="/privacy">{t`Privacy`}</PageLink>
      </Text>
    </>
  );
}
