import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, type IconSource } from '../../ui';
import type { DeviceConnection } from '../common/deviceConnection';

type DeviceSettingsRowProps = {
  icon: IconSource;
  title: string;
  connection: DeviceConnection;
  /** The section that Devices shows first. */
  section: 'watch' | 'buttons';
};

export function DeviceSettingsRow({ icon, title, connection, section }: DeviceSettingsRowProps): ReactNode {
  const { t } = useLingui();
  const labels = {
    none: t`Set up`,
    connected: t`Connected`,
    lowBattery: t`Battery low`,
    disconnected: t`Not connected`,
  };
  return (
    <ListRow
      icon={icon}
      title={title}
      value={labels[connection]}
      onPress={() => router.push(`/settings/devices?section=${section}`)}
    />
  );
}
