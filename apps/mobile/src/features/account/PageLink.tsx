import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from 'react-native';
import { useColors } from '../../ui';
import { useOpenPage, type PagePath } from './useOpenPage';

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
