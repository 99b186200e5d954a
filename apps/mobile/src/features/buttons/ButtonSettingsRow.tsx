import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';
import { useButtonConnection } from './useButtonConnection';

export function ButtonSettingsRow(): ReactNode {
  const { t } = useLingui();
  const connection = useButtonConnection();
  const labels = {
    none: t`Set up`,
    connected: t`Connected`,
    lowBattery: t`Battery low`,
    disconnected: t`Not connected`,
  };
  return (
    <ListRow
      icon={CircleDot}
      title={t`Scoring button`}
      value={labels[connection]}
      onPress={() => router.push('/settings/devices?section=buttons')}
    />
  );
}
