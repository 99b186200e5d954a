import { darkColors } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../ui';

const TABLE_CARDS = [
  { x: 12, y: 12, pointsA: 7, pointsB: 4 },
  { x: 119, y: 12, pointsA: 10, pointsB: 9 },
  { x: 12, y: 70, pointsA: 2, pointsB: 5 },
  { x: 119, y: 70, pointsA: 8, pointsB: 8 },
];

/** A television that shows the scores of four tables. */
export function HallViewIllustration(): ReactNode {
  const { background, surfaceMuted, textMuted, accent, sideA, sideB } = darkColors;
  return (
    <View aria-hidden>
      <Svg width={232} height={146}>
        <Rect x={2} y={2} width={228} height={130} rx={14} fill={background} stroke={textMuted} strokeWidth={3} />
        <Rect x={80} y={140} width={72} height={5} rx={2.5} fill={textMuted} />
        {TABLE_CARDS.map(({ x, y, pointsA, pointsB }) => (
          <G key={`${x},${y}`} transform={`translate(${x} ${y})`}>
            <Rect width={101} height={52} rx={8} fill={surfaceMuted} />
            <Circle cx={64} cy={14.5} r={3} fill={accent} />
            <SideRow y={4} nameWidth={44} pointCount={pointsA} color={sideA} />
            <SideRow y={27} nameWidth={32} pointCount={pointsB} color={sideB} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

type SideRowProps = { y: number; nameWidth: number; pointCount: number; color: string };

function SideRow({ y, nameWidth, pointCount, color }: SideRowProps): ReactNode {
  const { textMuted, onSide } = darkColors;
  return (
    <>
      <Rect x={9} y={y + 8} width={nameWidth} height={5} rx={2.5} fill={textMuted} />
      <Rect x={73} y={y} width={24} height={21} rx={5} fill={color} />
      <SvgText x={85} y={y + 16.5} fill={onSide} fontFamily={FONTS.condensedBold} fontSize={17} textAnchor="middle">
        {pointCount}
      </SvgText>
    </>
  );
}
