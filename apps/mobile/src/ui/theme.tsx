import { darkColors, lightColors, type Colors } from '@table-tennis/theme';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const ColorSchemeContext = createContext<ColorScheme>('light');

/** Sets the colour scheme of its children: `scheme` if given, otherwise the system's. */
export function ColorSchemeScope({ scheme, children }: PropsWithChildren<{ scheme?: ColorScheme }>): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={scheme ?? systemScheme}>{children}</ColorSchemeContext>;
}

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return useActiveColorScheme() === 'dark' ? darkColors : lightColors;
}
