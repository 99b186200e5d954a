import { radii, type ColorName } from '@table-tennis/theme';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  /** The colour of the title and the icon. */
  color?: ColorName;
};

type ListRowProps = RowContentProps & {
  /** The current setting, shown at the end of the row. */
  value?: string;
  /** Shown at the end of the row. It may hold a button only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
};

function RowContent({ title, subtitle, icon, leading, color }: RowContentProps): ReactNode {
  return (
    <>
      {leading ?? (icon !== undefined && <Icon source={icon} color={color ?? 'primary'} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color} numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

export function ListRow({ value, trailing, onPress, hasChevron = true, ...content }: ListRowProps): ReactNode {
  const children = (
    <>
      <RowContent {...content} />
      {value !== undefined && (
        <Text color="textMuted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {children}
      {hasChevron && <Icon source={ChevronRight} color="textMuted" size={20} />}
    </Touchable>
  );
}

/** One option of a single choice. */
export function RadioRow({
  isSelected,
  onSelect,
  ...content
}: RowContentProps & { isSelected: boolean; onSelect: () => void }): ReactNode {
  const colors = useColors();
  const markStyle = isSelected
    ? { backgroundColor: colors.sideA, borderColor: colors.sideA }
    : { borderColor: colors.textMuted };
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()} style={styles.row}>
      <RowContent {...content} />
      <View style={[styles.radioMark, markStyle]}>
        {isSelected && <Icon source={Check} color="onSide" size={16} />}
      </View>
    </Touchable>
  );
}

type SwitchRowProps = RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void; isDisabled?: boolean };

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ isOn, onChange, isDisabled = false, ...content }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const trackStyle = isOn
    ? { backgroundColor: colors.sideA, borderColor: colors.sideA }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.textMuted };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, trackStyle, isDisabled && styles.disabled]}>
        <View
          style={
            isOn
              ? [styles.onThumb, { backgroundColor: colors.onSide }]
              : [styles.offThumb, { backgroundColor: colors.textMuted }]
          }
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  radioMark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  track: { width: 52, height: 32, justifyContent: 'center', borderWidth: 2, borderRadius: radii.pill },
  onThumb: { width: 26, height: 26, alignSelf: 'flex-end', marginRight: 1, borderRadius: radii.pill },
  offThumb: { width: 18, height: 18, marginLeft: 5, borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
});
