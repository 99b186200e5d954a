import { radii, sizes } from '@table-tennis/theme';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayText, Icon, useColors, type IconSource } from '../../ui';

export function IconPin({ icon, isSelected }: { icon: IconSource; isSelected: boolean }): ReactNode {
  const colors = useColors();
  const size = isSelected ? 46 : 36;
  const backgroundColor = isSelected ? colors.accent : colors.sideA;
  return (
    <View style={styles.target}>
      <View style={[styles.pin, { width: size, height: size, backgroundColor, borderColor: colors.onSide }]}>
        <Icon source={icon} color={isSelected ? 'onAccent' : 'onSide'} size={size / 2} />
      </View>
    </View>
  );
}

export function ClusterPin({ count }: { count: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.target}>
      <View style={[styles.pin, styles.countPin, { backgroundColor: colors.hero, borderColor: colors.onHero }]}>
        <PinCount count={count} />
      </View>
    </View>
  );
}

/** The halo says that the players are somewhere around here, and not at this point. */
export function PlayerCountPin({ count }: { count: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.halo, { backgroundColor: `${colors.primary}2E`, borderColor: `${colors.primary}55` }]}>
      <View style={[styles.pin, styles.countPin, { backgroundColor: colors.hero, borderColor: colors.onHero }]}>
        <Icon source={Users} color="onHero" size={14} />
        <PinCount count={count} />
      </View>
    </View>
  );
}

export function OwnPositionDot(): ReactNode {
  const colors = useColors();
  return <View style={[styles.pin, styles.dot, { backgroundColor: colors.sideA, borderColor: colors.onSide }]} />;
}

function PinCount({ count }: { count: number }): ReactNode {
  return (
    <DisplayText size={19} color="onHero" allowFontScaling={false}>
      {count}
    </DisplayText>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
  },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: radii.pill,
    boxShadow: '0 2px 4px rgba(4, 8, 20, 0.3)',
  },
  dot: { width: 16, height: 16 },
  countPin: { minWidth: 36, height: 36, gap: 4, paddingHorizontal: 7 },
  halo: {
    minWidth: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
