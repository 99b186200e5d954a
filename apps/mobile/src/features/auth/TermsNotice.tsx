import { Trans } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAdapters } from '../../runtime/contexts';
import { Text } from '../../ui';

function PageLink({ path, children }: PropsWithChildren<{ path: string }>): ReactNode {
  const { externalLinks, apiBaseUrl } = useAdapters();
  return (
    <Text
      role="link"
      variant="caption"
      color="onHero"
      style={{ textDecorationLine: 'underline' }}
      onPress={() => externalLinks.openUrl(apiBaseUrl + path)}
    >
      {children}
    </Text>
  );
}

export function TermsNotice(): ReactNode {
  return (
    <Text variant="caption" color="onHeroMuted" align="center">
      <Trans>
        By continuing you confirm that you are 16 or older and accept the <PageLink path="/terms">Terms</PageLink> and{' '}
        <PageLink path="/privacy">Privacy policy</PageLink>.
      </Trans>
    </Text>
  );
}
