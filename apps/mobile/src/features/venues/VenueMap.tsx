import type { Venue } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { MapCard } from '../map/MapCard';
import { IconPin } from '../map/MapPins';
import { getVenueIcon } from './venueIcon';
import { useVenueName } from './venueTexts';

export function VenueMap({ venue, height }: { venue: Venue; height: number }): ReactNode {
  const getVenueName = useVenueName();
  const content = <IconPin icon={getVenueIcon(venue)} isSelected />;
  return (
    <MapCard
      center={venue}
      height={height}
      marker={{ key: venue.id, position: venue, label: getVenueName(venue), content }}
    />
  );
}
