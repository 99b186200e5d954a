import { useLingui } from '@lingui/react/macro';
import type { Venue } from '@table-tennis/contract';
import { getDistance } from 'geolib';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useAdapters } from '../../runtime/contexts';
import { ListRow } from '../../ui';
import { useFormatDistance } from '../map/useFormatDistance';
import { useSearchOrigin } from '../map/useSearchOrigin';

export function DirectionsRow({ venue }: { venue: Venue }): ReactNode {
  const { t } = useLingui();
  const { externalLinks, map } = useAdapters();
  const formatDistance = useFormatDistance();
  const { origin } = useSearchOrigin();
  const ownPosition = origin?.cityName === null ? origin.position : undefined;
  return (
    <ListRow
      icon={Navigation}
      title={t`Directions`}
      value={ownPosition && formatDistance(getDistance(ownPosition, venue))}
      onPress={() => externalLinks.openUrl(map.getDirectionsUrl(venue))}
    />
  );
}
