import { darkColors } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect, Text } from 'react-native-svg';
import { FONTS, useColors } from '../../ui';

export function WatchIllustration({ isRound }: { isRound: boolean }): ReactNode {
  const colors = useColors();
  const numeralProps = {
    fill: colors.onSide,
    fontFamily: FONTS.condensedBold,
    fontSize: 20,
    textAnchor: 'middle',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={76} height={96} viewBox="0 0 76 96">
        <Rect x={17} y={0} width={38} height={96} rx={8} fill={colors.border} />
        <Rect x={68} y={isRound ? 42 : 32} width={7} height={12} rx={2.5} fill={colors.textMuted} />
        <Rect
          x={1}
          y={13}
          width={70}
          height={70}
          rx={isRound ? 35 : 19}
          fill={darkColors.background}
          stroke={colors.textMuted}
          strokeWidth={2}
        />
        <Rect x={10} y={29} width={25} height={38} rx={7} fill={colors.sideA} />
        <Rect x={37} y={29} width={25} height={38} rx={7} fill={colors.sideB} />
        <Text {...numeralProps} x={22.5} y={52}>
          10
        </Text>
        <Text {...numeralProps} x={49.5} y={52}>
          9
        </Text>
        <Circle cx={22.5} cy={59} r={2.5} fill={colors.accent} />
      </Svg>
    </View>
  );
}
