import { useLingui } from '@lingui/react/macro';
import type { Subscription } from '@table-tennis/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAdapters } from '../../runtime/contexts';
import { Button, showToast } from '../../ui';
import { MANAGEMENT_URLS } from './managementUrls';

/** Opens this phone's store, or the web page of the other store if the subscription was bought there. */
export function ManageSubscriptionButton({ subscription }: { subscription: Subscription }): ReactNode {
  const { t } = useLingui();
  const { billing, externalLinks } = useAdapters();

  function openManagement(): void {
    if (subscription.store !== billing.store) return externalLinks.openUrl(MANAGEMENT_URLS[subscription.store]);
    billing
      .openSubscriptionManagement(subscription.plan)
      .catch(() => showToast({ tone: 'negative', icon: TriangleAlert, title: t`Couldn’t reach the store` }));
  }

  return <Button variant="outline" icon={ExternalLink} label={t`Manage subscription`} onPress={openManagement} />;
}
