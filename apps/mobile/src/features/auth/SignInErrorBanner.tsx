import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import type { ReactNode } from 'react';
import { Banner } from '../../ui';
import { useOpenPage } from '../account/useOpenPage';
import { useErrorMessage } from '../common/errorMessages';

export function ProviderFailureBanner(): ReactNode {
  const { t } = useLingui();
  return <Banner tone="negative" message={t`That sign-in didn’t work. Try again, or use your email address.`} />;
}

export function SignInErrorBanner({ error }: { error: Error }): ReactNode {
  const { t } = useLingui();
  const getErrorMessage = useErrorMessage();
  const openPage = useOpenPage();

  switch (getErrorCode(error)) {
    case 'INVALID_IDENTITY_TOKEN':
      return <ProviderFailureBanner />;
    case 'ACCOUNT_SUSPENDED':
      return (
        <Banner
          tone="negative"
          message={t`This account has been suspended.`}
          action={{ label: t`Contact us`, onPress: () => openPage('/contact') }}
        />
      );
    default:
      return <Banner tone="negative" message={getErrorMessage(error)} />;
  }
}
