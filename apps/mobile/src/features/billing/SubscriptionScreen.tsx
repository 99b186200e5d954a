import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack } from '../../ui';
import { Paywall } from './Paywall';
import { PAYWALL_REASONS } from './PaywallIntro';

export function SubscriptionScreen(): ReactNode {
  const params = useLocalSearchParams<{ reason?: string }>();
  return <Paywall reason={PAYWALL_REASONS.find((reason) => reason === params.reason)} onSubscribed={navigateBack} />;
}
