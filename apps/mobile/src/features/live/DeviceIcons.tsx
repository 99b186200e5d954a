import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import { radii, sizes } from '@table-tennis/theme';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Monitor from 'lucide-react-native/icons/monitor';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, useColors } from '../../ui';
import { useButtonConnection } from '../buttons/useButtonConnection';
import { useTableScreenConnection } from '../tables/useTableScreenConnection';
import { useWatchConnection } from '../watch/useWatchConnection';

/** One icon for each paired device: green when connected, grey and struck through when not. */
export function DeviceIcons({ match }: { match: Match }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const devices = [
    { name: t`Watch`, icon: Watch, connection: useWatchConnection() },
    { name: t`Scoring button`, icon: CircleDot, connection: useButtonConnection() },
    { name: t`Table screen`, icon: Monitor, connection: useTableScreenConnection(match) },
  ].filter((device) => device.connection !== 'none');
  if (devices.length === 0) return null;

  return (
    <Row gap={10} style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
      {devices.map(({ name, icon, connection }) => {
        const labels = {
          none: name,
          connected: t`${name}: connected`,
          lowBattery: t`${name}: battery low`,
          disconnected: t`${name}: disconnected`,
        };
        return (
          <View key={name} accessible role="img" aria-label={labels[connection]} style={styles.device}>
            <Icon
              source={connection === 'lowBattery' ? BatteryLow : icon}
              color={connection === 'connected' ? 'positive' : 'textMuted'}
              size={20}
            />
            {connection === 'disconnected' && (
              <View style={[styles.strikeThrough, { backgroundColor: colors.textMuted }]} />
            )}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { height: sizes.touchTarget, paddingHorizontal: 12, borderRadius: radii.pill },
  device: { alignItems: 'center', justifyContent: 'center' },
  strikeThrough: { position: 'absolute', width: 26, height: 2, borderRadius: 1, transform: [{ rotate: '45deg' }] },
});
