import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, useColors, type IconSource } from '../../ui';

const RING_RADII = [79, 66, 53];

/** A scoring button from above, inside rings of radio waves. With `errorIcon` it is grey and shows that icon. */
export function ButtonIllustration({ size, errorIcon }: { size: number; errorIcon?: IconSource }): ReactNode {
  const colors = useColors();
  const isWorking = errorIcon === undefined;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx={80} cy={80} r={radius} fill={colors.primary} opacity={isWorking ? 0.1 : 0.04} />
        ))}
        <Circle cx={80} cy={80} r={40} fill={isWorking ? colors.sideA : colors.heroOverlay} />
        <Circle cx={80} cy={83} r={28} fill={colors.sideOverlay} />
        <Circle cx={80} cy={80} r={28} fill={isWorking ? colors.accent : colors.onHeroMuted} />
        {isWorking && (
          <Path
            d="M62 74a19 19 0 0 1 12-12"
            stroke={colors.onSide}
            strokeOpacity={0.7}
            strokeWidth={4}
            strokeLinecap="round"
            fill="none"
          />
        )}
      </Svg>
      {!isWorking && (
        <View style={styles.icon}>
          <Icon source={errorIcon} color="hero" size={size / 5.5} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
