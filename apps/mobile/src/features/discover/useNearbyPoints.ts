import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useMemo } from 'react';
import type { IconSource } from '../../ui';
import type { MapPoint } from '../map/clusters';
import { getVenueIcon } from '../venues/venueIcon';
import type { DiscoverTab, NearbyResults } from './useNearbyResults';

/** A cell of players has no `pin`, because it is shown only as a count. */
export type NearbyPoint = MapPoint & { pin?: { name: string | null; icon: IconSource } };

/** The venues or coaches at the pressed pin. While there are any, the list shows only them. */
export type PinSelection = { ids: string[]; setIds: (ids: string[]) => void };

/** The array keeps its identity while the results do, so that the map does not cluster it again. */
export function useNearbyPoints(tab: DiscoverTab, results: NearbyResults): NearbyPoint[] {
  const { playerCells } = results;
  const { venues } = results.venueResults;
  const coaches = results.coachesQuery.data;

  return useMemo(() => {
    switch (tab) {
      case 'players':
        return (playerCells ?? []).map(({ latitude, longitude, playerCount }) => ({
          id: `${latitude},${longitude}`,
          latitude,
          longitude,
          weight: playerCount,
        }));
      case 'venues':
        return (venues ?? []).map((venue) => ({
          id: venue.id,
          latitude: venue.latitude,
          longitude: venue.longitude,
          weight: 1,
          pin: { name: venue.name, icon: getVenueIcon(venue) },
        }));
      case 'coaches':
        return (coaches ?? []).map(({ userId, displayName, location }) => ({
          id: userId,
          latitude: location.latitude,
          longitude: location.longitude,
          weight: 1,
          pin: { name: displayName, icon: GraduationCap },
        }));
    }
  }, [tab, playerCells, venues, coaches]);
}
