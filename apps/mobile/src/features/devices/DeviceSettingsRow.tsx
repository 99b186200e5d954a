import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge, ListRow, useWindowClass, type IconSource, type Tone } from '../../ui';
import type { DeviceConnection } from '../common/deviceConnection';

const CONNECTION_TONES: Record<DeviceConnection, Tone> = {
  none: 'primary',
  connected: 'positive',
  lowBattery: 'warning',
  disconnected: 'neutral',
};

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
      trailing={!isNarrow && <Badge tone={CONNECTION_TONES[connection]} label={labels[connection]} />}
      onPress={() => router.push(`/settings/devices?section=${section}`)}
    />
  );
}
