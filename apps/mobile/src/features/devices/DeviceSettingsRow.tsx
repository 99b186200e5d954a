import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, useWindowClass, type IconSource } from '../../ui';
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
  const { isNarrow } = useWindowClass();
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
      subtitle={isNarrow ? labels[connection] : undefined}
      value={isNarrow ? undefined : labels[connection]}
      onPress={() => router.push(`/settings/devices?section=${section}`)}
    />
  );
}
