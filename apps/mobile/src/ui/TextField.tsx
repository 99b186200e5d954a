import { radii, sizes } from '@table-tennis/theme';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS } from './fonts';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useActiveColorScheme, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  isOnHero?: boolean;
  errorMessage?: string;
  icon?: IconSource;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  isOnHero = false,
  errorMessage,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View style={[styles.field, !isLabelHidden && styles.labeledField]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          trailing !== undefined && styles.frameWithTrailing,
          {
            backgroundColor: isOnHero ? colors.heroOverlay : colors.surface,
            borderColor: errorMessage === undefined ? focusBorderColor : colors.negative,
          },
        ]}
      >
        {icon !== undefined && <Icon source={icon} color="textMuted" size={20} />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={isOnHero ? colors.onHeroMuted : colors.textMuted}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.6}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }, style]}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      icon={Search}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="caption" color="negative">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  labeledField: { marginTop: 8 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderWidth: 1.5,
    borderRadius: radii.button,
  },
  frameWithTrailing: { paddingRight: 6 },
  input: { flex: 1, minHeight: sizes.buttonHeight - 3, fontFamily: FONTS.regular, fontSize: 16 },
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
});
