import type { ColorName } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONTS } from './fonts';
import { useColors } from './theme';

const MAX_TEXT_SCALE = 2;
// Display text is already large.
const MAX_DISPLAY_TEXT_SCALE = 1.2;
// Android clips Barlow Condensed at a smaller line height.
const DISPLAY_LINE_HEIGHT_RATIO = 1.2;

type BaseProps = NativeTextProps & { color?: ColorName; align?: 'center' | 'right' };

export type TextProps = BaseProps & { variant?: keyof typeof variantStyles };

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

/** Condensed text for numerals and screen titles. */
export function DisplayText({
  size,
  isLight = false,
  color = 'text',
  align,
  style,
  ...props
}: BaseProps & { size: number; isLight?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}
      {...props}
      style={[
        {
          fontFamily: isLight ? FONTS.condensed : FONTS.condensedBold,
          fontSize: size,
          lineHeight: Math.ceil(size * DISPLAY_LINE_HEIGHT_RATIO),
          fontVariant: ['tabular-nums'],
          color: colors[color],
          textAlign: align,
        },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({
  heading: { fontFamily: FONTS.strong, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.strong, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.strong, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
});
