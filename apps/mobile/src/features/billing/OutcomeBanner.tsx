import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAdapters } from '../../runtime/contexts';
import { Banner, useAnnouncement, type Tone } from '../../ui';
import { useOpenPage } from '../account/useOpenPage';
import { MANAGEMENT_URLS } from './managementUrls';
import type { PurchaseOutcome } from './purchaseSync';

type UnsuccessfulOutcome = Exclude<PurchaseOutcome, 'recorded'>;

const NOTICES: Record<UnsuccessfulOutcome, { tone: Tone; message: MessageDescriptor }> = {
  pending: {
    tone: 'warning',
    message: msg`Your payment is waiting for approval. Your plan starts as soon as it’s approved.`,
  },
  unconfirmed: {
    tone: 'warning',
    message: msg`We couldn’t confirm your purchase yet. We’ll keep trying, and you won’t pay twice.`,
  },
  cancelled: { tone: 'neutral', message: msg`Cancelled. You haven’t been charged.` },
  nothingToRestore: {
    tone: 'neutral',
    message: msg`There’s no subscription to restore in this phone’s store account.`,
  },
  alreadyOwned: {
    tone: 'primary',
    message: msg`You’re already subscribed. Restore your purchases to use your plan here.`,
  },
  suspended: { tone: 'warning', message: msg`Your subscription is paused or unpaid.` },
  storeUnreachable: {
    tone: 'negative',
    message: msg`The store isn’t responding. Check your connection and try again.`,
  },
  failed: {
    tone: 'negative',
    message: msg`That didn’t go through. Check your payment method in the store and try again.`,
  },
  otherAccount: {
    tone: 'negative',
    message: msg`This subscription belongs to another account. Sign in with that account to use it.`,
  },
  invalid: { tone: 'negative', message: msg`The store didn’t confirm this purchase. If you were charged, contact us.` },
};

export function OutcomeBanner({ outcome }: { outcome: UnsuccessfulOutcome }): ReactNode {
  const { t } = useLingui();
  const { billing, externalLinks } = useAdapters();
  const openPage = useOpenPage();
  const { tone, message } = NOTICES[outcome];
  // Banner announces a negative message itself.
  useAnnouncement(tone === 'negative' ? undefined : t(message));

  const actions: Partial<Record<PurchaseOutcome, { label: string; onPress: () => void }>> = {
    invalid: { label: t`Contact us`, onPress: () => openPage('/contact') },
    suspended: { label: t`Open store`, onPress: () => externalLinks.openUrl(MANAGEMENT_URLS[billing.store]) },
  };
  return <Banner tone={tone} message={t(message)} action={actions[outcome]} />;
}
