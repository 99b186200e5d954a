import { useLingui } from '@lingui/react/macro';
import { FREE_MATCHES_PER_MONTH, isSamePlan, type Subscription } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, DisplayText, TableIllustration, Text, useWindowClass } from '../../ui';
import { useFormat } from '../common/useFormat';
import { useAllowance } from '../me/useAllowance';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';
import { PAID_TIER_NAMES } from './offerings';

export const PAYWALL_REASONS = ['quota', 'statistics', 'coach'] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** In a lower window, the illustration would push the plans under the button. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 900;

type PaywallIntroProps = { reason: PaywallReason | undefined; subscription: Subscription | null };

export function PaywallIntro({ reason, subscription }: PaywallIntroProps): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormat();
  const { tier = 'free', remainingMatchCount } = useAllowance() ?? {};
  const { isNarrow } = useWindowClass();
  const isIllustrationVisible = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const { data: user } = useCurrentUserQuery();

  function describeRenewal({ plan, renewalPlan, expiresAt }: Subscription): string {
    const date = formatDate(expiresAt, { day: 'numeric', month: 'long', year: 'numeric' });
    if (renewalPlan === null) return t`Your subscription is cancelled and ends on ${date}.`;
    if (isSamePlan(plan, renewalPlan)) return t`Your subscription renews on ${date}.`;
    const tierName = PAID_TIER_NAMES[renewalPlan.tier];
    return renewalPlan.period === 'annual'
      ? t`On ${date} you switch to ${tierName}, billed yearly.`
      : t`On ${date} you switch to ${tierName}, billed monthly.`;
  }

  function getTexts(): { title: string; message: string } {
    if (reason === 'statistics' && tier !== 'pro')
      return { title: t`See the whole story.`, message: t`Pro shows your statistics back to your very first match.` };
    if (reason === 'coach' && tier !== 'pro')
      return { title: t`Let players find you.`, message: t`Pro lists your coach profile for players in your area.` };
    if (tier !== 'free') {
      const tierName = PAID_TIER_NAMES[tier];
      return {
        title: t`You’re on ${tierName}.`,
        message: subscription === null ? t`Play as many matches as you like.` : describeRenewal(subscription),
      };
    }
    if (remainingMatchCount === 0 && user !== undefined) {
      const date = formatDate(user.quotaResetsAt, { day: 'numeric', month: 'long', timeZone: user.timeZone });
      return {
        title: t`Keep playing.`,
        message: t`You’ve used this month’s ${FREE_MATCHES_PER_MONTH} free matches. You get ${FREE_MATCHES_PER_MONTH} more on ${date}.`,
      };
    }
    return { title: t`Play without limits.`, message: t`Score every match, however often you play.` };
  }

  const { title, message } = getTexts();
  const textAlignment = isIllustrationVisible ? 'center' : undefined;
  return (
    <Column gap={2} style={{ paddingBottom: 4 }}>
      {isIllustrationVisible && (
        <Column align="center">
          <TableIllustration width={170} />
        </Column>
      )}
      <DisplayText role="heading" size={isNarrow ? 32 : 40} align={textAlignment}>
        {title}
      </DisplayText>
      <Text color="textMuted" align={textAlignment}>
        {message}
      </Text>
    </Column>
  );
}
