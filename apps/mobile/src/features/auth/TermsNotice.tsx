import { Trans } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Text } from '../../ui';
import { PageLink } from '../account/PageLink';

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
