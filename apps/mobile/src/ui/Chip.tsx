import { radii, sizes } from '@table-tennis/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

/** A filter or an option that is switched on and off. */
export function Chip({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryMuted, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, colorStyle]}>
        {isSelected && <Icon source={Check} color="primary" size={15} />}
        <Text variant="captionStrong" color={isSelected ? 'primary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
