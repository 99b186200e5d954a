import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable } from '../../../ui';

type LongPressAreaProps = Pick<ViewProps, 'aria-label' | 'style' | 'children'> & {
  onPress?: () => void;
  onLongPress?: () => void;
};

/** The part of a message that opens its safety options. Screen readers offer the long press as a named action. */
export function LongPressArea({ onPress, onLongPress, ...props }: LongPressAreaProps): ReactNode {
  const { t } = useLingui();
  if (onPress === undefined && onLongPress === undefined) return <View accessible {...props} />;
  return (
    <Touchable
      {...props}
      accessibilityActions={onLongPress === undefined ? [] : [{ name: 'showOptions', label: t`Block or report` }]}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
    />
  );
}
