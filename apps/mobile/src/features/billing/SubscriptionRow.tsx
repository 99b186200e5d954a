import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';
import { useAllowance } from '../me/useAllowance';
import { PAID_TIER_NAMES } from './offerings';

export function SubscriptionRow(): ReactNode {
  const { t } = useLingui();
  const tier = useAllowance()?.tier;
  const tierNames = { ...PAID_TIER_NAMES, free: t({ message: 'Free', context: 'subscription tier' }) };
  return (
    <ListRow
      icon={Sparkles}
      title={t`Subscription`}
      value={tier && tierNames[tier]}
      onPress={() => router.push('/subscription')}
    />
  );
}
