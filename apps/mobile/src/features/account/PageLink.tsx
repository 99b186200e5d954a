import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from 'react-native';
import { useAppRuntime } from '../../runtime/contexts';
import { useColors } from '../../ui';

type PagePath = '/terms' | '/privacy' | '/contact';

/** Returns a function that opens one of the server's pages in the browser, in the app's language. */
export function useOpenPage(): (path: PagePath) => void {
  const { adapters, locale } = useAppRuntime();
  return (path) =>
    adapters.externalLinks.openUrl(`${adapters.apiBaseUrl}${path}?language=${locale.getState().language}`);
}

/** A link inside a sentence. It inherits the font of the enclosing text. */
export function PageLink({ path, children }: PropsWithChildren<{ path: PagePath }>): ReactNode {
  const colors = useColors();
  const openPage = useOpenPage();
  return (
    <Text role="link" style={{ color: colors.text, textDecorationLine: 'underline' }} onPress={() => openPage(path)}>
      {children}
    </Text>
  );
}
