import { useLingui } from '@lingui/react/macro';
import type { Venue } from '@table-tennis/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useAdapters } from '../../runtime/contexts';
import { ListRow } from '../../ui';

export function DirectionsRow({ venue }: { venue: Venue }): ReactNode {
  const { t } = useLingui();
  const { externalLinks, map } = useAdapters();
  return (
    <ListRow
      icon={Navigation}
      title={t`Directions`}
      onPress={() => externalLinks.openUrl(map.getDirectionsUrl(venue))}
    />
  );
}
