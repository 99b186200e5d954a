import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../ui';

const RING_RADII = [79, 66, 53];

/** A scoring button from above, inside rings of radio waves. */
export function ButtonIllustration({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx={80} cy={80} r={radius} fill={colors.primary} opacity={0.1} />
        ))}
        <Circle cx={80} cy={80} r={40} fill={colors.sideA} />
        <Circle cx={80} cy={83} r={28} fill={colors.sideOverlay} />
        <Circle cx={80} cy={79} r={27} fill={colors.accent} />
        <Path
          d="M63 74a18 18 0 0 1 12-12"
          stroke={colors.onSide}
          strokeOpacity={0.7}
          strokeWidth={4}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}
