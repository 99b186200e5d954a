import { radii, type ColorName } from '@table-tennis/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

export type IconSource = LucideIcon;

type IconProps = { source: IconSource; color?: ColorName; size?: number };

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ source: Source, color = 'text', size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} />
    </View>
  );
}

/** An icon on a rounded tile, to lead a list row. */
export function IconTile({ source, color = 'primary', size = 44 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.badge,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surfaceMuted,
      }}
    >
      <Icon source={source} color={color} size={size / 2} />
    </View>
  );
}
