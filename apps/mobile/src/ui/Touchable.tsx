import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.7 };

/** A pressable area with press feedback. Its role is 'button' unless `role` says otherwise. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} />;
}
