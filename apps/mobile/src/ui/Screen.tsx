import { sizes } from '@table-tennis/theme';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActiveColorScheme, useColors } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

const FOCUSED_FIELD_MARGIN = 40;

/** Shown below the header of every screen. The app puts its offline banner here. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** True inside the tabs, where the tab bar already covers the bottom safe area. */
export const HasTabBarContext = createContext(false);

export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(HasTabBarContext) ? 0 : insets.bottom;
}

/** Makes the status bar readable on the enclosing colour scheme while this screen is in front. */
export function ScreenStatusBar(): ReactNode {
  const colorScheme = useActiveColorScheme();
  return useIsFocused() && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}

type ScreenProps = PropsWithChildren<{ header?: ReactNode; backgroundColor?: string }>;

/** The frame of a screen whose content scrolls by itself, such as a PagedList. */
export function Screen({ header, backgroundColor, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: backgroundColor ?? colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <ScreenStatusBar />
      {header}
      {banner}
      {children}
    </View>
  );
}

/** Holds a screen's main actions below its scrolling content. */
export function ScreenFooter({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  const paddingBottom = useBottomInset() + sizes.cardGap;
  return <View {...props} style={[styles.footer, { paddingBottom, borderColor: colors.border }, style]} />;
}

type ScrollScreenProps = ScreenProps & {
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

/** A screen of cards or form fields. It keeps the focused field above the keyboard and the footer. */
export function ScrollScreen({ header, footer, onRefresh, backgroundColor, children }: ScrollScreenProps): ReactNode {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  return (
    <Screen header={header} backgroundColor={backgroundColor}>
      <KeyboardAwareScrollView
        // Without a footer, the offset leaves room for a button below the field.
        bottomOffset={(hasFooter ? footerHeight - bottomInset : sizes.buttonHeight) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: sizes.screenMargin + (hasFooter ? 0 : bottomInset) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={{ backgroundColor: backgroundColor ?? colors.background }}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: sizes.cardGap, paddingHorizontal: sizes.screenMargin, paddingTop: 4 },
  footer: {
    gap: sizes.cardGap,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: sizes.cardGap,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
