import { radii, sizes, type ColorName } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  /** The one main action of a screen. */
  accent: { background: 'accent', border: 'accent', foreground: 'onAccent' },
  outline: { background: 'surface', border: 'border', foreground: 'text' },
  tonal: { background: 'primaryMuted', border: 'primaryMuted', foreground: 'primary' },
  muted: { background: 'surfaceMuted', border: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'negativeMuted', border: 'negativeMuted', foreground: 'negative' },
} satisfies Record<string, Record<'background' | 'border' | 'foreground', ColorName>>;

const MAX_LABEL_SCALE = 1.5;

type CommonProps = { label: string; onPress: () => void; isDisabled?: boolean; style?: StyleProp<ViewStyle> };

type ButtonProps = CommonProps & {
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isLoading?: boolean;
  isCompact?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, border, foreground } = VARIANTS[isDisabled && variant === 'accent' ? 'muted' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon !== undefined && <Icon source={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button that shows only `icon`. Screen readers announce `label`. */
export function IconButton({
  label,
  icon,
  onPress,
  variant = 'muted',
  isLoading = false,
  isDisabled = false,
  style,
}: Omit<ButtonProps, 'isCompact'> & { icon: IconSource }): ReactNode {
  const colors = useColors();
  const { background, border, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.iconButton,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon source={icon} color={foreground} />
      )}
    </Touchable>
  );
}

/** A text-only action with a full-size touch target. */
export function TextButton({
  label,
  onPress,
  color = 'primary',
  isDisabled = false,
  style,
}: CommonProps & { color?: ColorName }): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={[styles.textButton, style]}>
      <Text
        variant="bodyStrong"
        color={isDisabled ? 'textMuted' : color}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, borderRadius: radii.badge },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  textButton: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
