import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

type StackProps = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
};

export function Row({ gap, align = 'center', justify, flex, style, ...props }: StackProps): ReactNode {
  return (
    <View {...props} style={[{ flexDirection: 'row', gap, alignItems: align, justifyContent: justify, flex }, style]} />
  );
}

export function Column({ gap, align, justify, flex, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap, alignItems: align, justifyContent: justify, flex }, style]} />;
}
