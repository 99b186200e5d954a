import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAdapters } from '../../runtime/contexts';
import { Banner } from '../../ui';
import type { LocateMutation } from './useLocateMutation';

export function LocateFailureBanner({ locate }: { locate: LocateMutation }): ReactNode {
  const { t } = useLingui();
  const { externalLinks } = useAdapters();
  if (locate.data === 'denied')
    return (
      <Banner
        tone="warning"
        message={t`Location access is off.`}
        action={{ label: t`Allow`, onPress: externalLinks.openSystemSettings }}
      />
    );
  if (locate.data === 'unavailable' || locate.isError)
    return <Banner tone="warning" message={t`Couldn’t find your location. Check that location services are on.`} />;
  return null;
}
