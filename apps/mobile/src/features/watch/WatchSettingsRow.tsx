import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';
import { useWatchConnection } from './useWatchConnection';

export function WatchSettingsRow(): ReactNode {
  const { t } = useLingui();
  const connection = useWatchConnection();
  const labels = {
    none: t`Set up`,
    connected: t`Connected`,
    lowBattery: t`Battery low`,
    disconnected: t`Not connected`,
  };
  return (
    <ListRow
      icon={Watch}
      title={t`Watch`}
      value={labels[connection]}
      onPress={() => router.push('/settings/devices')}
    />
  );
}
