import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useColors } from './theme';

const VIEW_BOX = { width: 340, height: 230 };
const FRAME_COLOR = '#6E86C9';

export function TableIllustration({ width }: { width: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path d="M62 176v42M278 176v42" stroke={FRAME_COLOR} strokeWidth={7} strokeLinecap="round" />
        <Path d="M10 172h320v9H10z" fill="#0E32A8" />
        <Path
          d="M82 78h176l72 94H10z"
          fill={colors.sideA}
          stroke={colors.onSide}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d="M170 78v94" stroke={colors.onSide} strokeWidth={1.5} />
        <Path d="M44 94h252v22H44z" fill="#071133" opacity={0.72} />
        <Path d="M44 94h252" stroke={colors.onSide} strokeWidth={3} />
        <Path d="M44 91v28M296 91v28" stroke={FRAME_COLOR} strokeWidth={4} strokeLinecap="round" />
        <Path
          d="M104 150Q150 -6 226 34"
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeDasharray="1 9"
          strokeLinecap="round"
        />
        <Ellipse cx={104} cy={152} rx={9} ry={3} fill={colors.onSide} opacity={0.5} />
        <Circle cx={238} cy={42} r={13} fill={colors.accent} />
      </Svg>
    </View>
  );
}
