import { radii, sizes } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';
import { useWindowClass } from './useWindowClass';

// On a narrow phone, more segments in one row would be smaller than a touch target.
const MAX_NARROW_ROW_LENGTH = 5;
// The number of label characters that fit in one row at the default text size.
const ROW_CHARACTER_COUNTS = { narrow: 22, regular: 34 };

type SegmentOption<Value> = {
  value: Value;
  label: string;
  /** Shown after the label, such as a badge. */
  accessory?: ReactNode;
};

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const { isNarrow } = useWindowClass();
  const { fontScale } = useWindowDimensions();
  const isWrapped = isNarrow && options.length > MAX_NARROW_ROW_LENGTH;
  const maxLabelLength = ROW_CHARACTER_COUNTS[isNarrow ? 'narrow' : 'regular'] / options.length / fontScale;
  const hasEqualWidths = options.every((option) => !option.accessory && option.label.length <= maxLabelLength);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrapped && styles.wrappedTrack, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            // A label with a space can wrap between words, so it gives up its width first.
            style={[
              styles.target,
              hasEqualWidths && styles.equalWidthTarget,
              isWrapped && styles.wrappedTarget,
              option.label.includes(' ') && { flexShrink: 10_000 },
            ]}
          >
            <View
              style={[styles.segment, isSelected && [styles.selected, { backgroundColor: colors.surfaceSelected }]]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.accessory}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: 3, borderRadius: 14 },
  target: { flexGrow: 1, flexShrink: 1, minWidth: 43, minHeight: sizes.touchTarget + 2, paddingVertical: 3 },
  equalWidthTarget: { flexBasis: 0 },
  wrappedTrack: { flexWrap: 'wrap' },
  wrappedTarget: { flexBasis: '24%', maxWidth: '25%' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: radii.badge - 1,
  },
  selected: { boxShadow: '0 1px 3px rgba(11, 21, 48, 0.16)' },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 18 },
});
