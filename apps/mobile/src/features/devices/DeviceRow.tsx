import { useLingui } from '@lingui/react/macro';
import type { PairedDevice } from '@table-tennis/contract';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Column, Icon, IconTile, Text, Touchable } from '../../ui';
import { useFormat } from '../common/useFormat';
import { isBatteryLow } from './battery';

const FULL_BATTERY_ICON_PERCENT = 70;

type DeviceRowProps = {
  device: PairedDevice;
  isConnected: boolean;
  /** A badge beside the battery level, such as a button's side. */
  detail?: string;
  onPress: () => void;
};

export function DeviceRow({ device, isConnected, detail, onPress }: DeviceRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDay, formatTime } = useFormat();
  const day = formatDay(device.lastSeenAt);
  const time = formatTime(device.lastSeenAt);
  const statusColor = isConnected ? 'positive' : 'textMuted';
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile source={device.kind === 'watch' ? Watch : CircleDot} color={statusColor} />
      <Column flex={1}>
        <Text variant="bodyStrong">{device.name}</Text>
        <Text variant="caption" color={statusColor}>
          {isConnected ? t`Connected` : t`Last seen: ${day}, ${time}`}
        </Text>
        <View style={styles.badges}>
          {detail !== undefined && <Badge tone="primary" label={detail} style={styles.badge} />}
          {device.batteryPercent !== null && <BatteryBadge batteryPercent={device.batteryPercent} />}
        </View>
      </Column>
      <Icon source={ChevronRight} color="textMuted" size={20} />
    </Touchable>
  );
}

function BatteryBadge({ batteryPercent }: { batteryPercent: number }): ReactNode {
  const { t } = useLingui();
  const percentage = useFormat().formatPercent(batteryPercent / 100);
  const isLow = isBatteryLow(batteryPercent);
  const chargedIcon = batteryPercent >= FULL_BATTERY_ICON_PERCENT ? BatteryFull : BatteryMedium;
  return (
    <View role="img" aria-label={t`Battery: ${percentage}`} style={styles.badge}>
      <Badge label={percentage} tone={isLow ? 'warning' : 'neutral'} icon={isLow ? BatteryLow : chargedIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  badge: { maxWidth: '100%', marginTop: 6 },
});
