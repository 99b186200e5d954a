import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { FONT_FILES, ToastHost, useActiveColorScheme, useColors } from '../../ui';
import { useDeferredLink } from './useDeferredLink';

export function RootLayout(): ReactNode {
  const colors = useColors();
  const baseTheme = useActiveColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const user = useStore(useAppRuntime().user);
  const hasProfile = useSyncExternalStore(
    (onChange) => user?.session.subscribe(onChange) ?? (() => undefined),
    () => user !== null && user.session.getState().displayName !== null,
  );
  useDeferredLink(hasProfile);

  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(player)" />
        </Stack.Protected>
        <Stack.Protected guard={user !== null && !hasProfile}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={user === null}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
