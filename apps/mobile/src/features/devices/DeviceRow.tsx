import { useLingui } from '@lingui/react/macro';
import type { PairedDevice } from '@table-tennis/contract';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, IconTile, ListRow } from '../../ui';
import { joinDetails, useFormat } from '../common/useFormat';
import { isBatteryLow } from './battery';

const FULL_BATTERY_ICON_PERCENT = 70;

type DeviceRowProps = {
  device: PairedDevice;
  isConnected: boolean;
  /** Follows the connection status, such as a button's side. */
  detail?: string;
  onPress: () => void;
};

export function DeviceRow({ device, isConnected, detail, onPress }: DeviceRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDay, formatTime } = useFormat();
  const day = formatDay(device.lastSeenAt);
  const time = formatTime(device.lastSeenAt);
  return (
    <ListRow
      leading={
        <IconTile source={device.kind === 'watch' ? Watch : CircleDot} color={isConnected ? 'positive' : 'textMuted'} />
      }
      title={device.name}
      subtitle={joinDetails([isConnected ? t`Connected` : t`Last seen: ${day}, ${time}`, detail])}
      trailing={device.batteryPercent !== null && <BatteryBadge batteryPercent={device.batteryPercent} />}
      onPress={onPress}
    />
  );
}

function BatteryBadge({ batteryPercent }: { batteryPercent: number }): ReactNode {
  const { t } = useLingui();
  const percentage = useFormat().formatPercent(batteryPercent / 100);
  const isLow = isBatteryLow(batteryPercent);
  const chargedIcon = batteryPercent >= FULL_BATTERY_ICON_PERCENT ? BatteryFull : BatteryMedium;
  return (
    <View role="img" aria-label={t`Battery: ${percentage}`}>
      <Badge label={percentage} tone={isLow ? 'warning' : 'neutral'} icon={isLow ? BatteryLow : chargedIcon} />
    </View>
  );
}
