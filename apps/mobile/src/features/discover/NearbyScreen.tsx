import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { Position } from '../../adapters/location';
import { SegmentedControl, useWindowClass } from '../../ui';
import { findNearestCity } from '../geography/cities';
import type { SearchOrigin } from '../map/useSearchOrigin';
import { CoachList } from './CoachList';
import { MapAndListLayout } from './MapAndListLayout';
import { NearbyMap } from './NearbyMap';
import { OriginBar } from './OriginBar';
import { PlayerList } from './PlayerList';
import { useMapViewport } from './useMapViewport';
import { useNearbyPoints } from './useNearbyPoints';
import { useNearbyResults, type DiscoverFilters, type DiscoverTab } from './useNearbyResults';
import { VenueList } from './VenueList';

const NO_FILTERS: DiscoverFilters = { level: undefined, ratingRange: 'any', venueText: '', specialisation: undefined };

type NearbyScreenProps = { origin: SearchOrigin; onOriginChange: (origin: SearchOrigin) => void };

export function NearbyScreen({ origin, onOriginChange }: NearbyScreenProps): ReactNode {
  const { t } = useLingui();
  const [tab, setTab] = useState<DiscoverTab>('players');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [pressedIds, setPressedIds] = useState<string[]>([]);
  // Null until the player moves the list.
  const [isListExpanded, setIsListExpanded] = useState<boolean | null>(null);
  const { isShort } = useWindowClass();
  const viewport = useMapViewport(origin);
  const results = useNearbyResults(tab, origin.position, filters);
  const points = useNearbyPoints(tab, results);
  // A pin stops being selected when it leaves the results.
  const selection = { ids: pressedIds.filter((id) => points.some((point) => point.id === id)), setIds: setPressedIds };

  function changeTab(newTab: DiscoverTab): void {
    setTab(newTab);
    setPressedIds([]);
  }

  function moveToOrigin(newOrigin: SearchOrigin): void {
    onOriginChange(newOrigin);
    viewport.showPosition(newOrigin.position);
    setPressedIds([]);
  }

  function searchAround(position: Position): void {
    onOriginChange({ position, cityName: findNearestCity(position).name });
    setPressedIds([]);
  }

  const filterProps = {
    filters,
    onFiltersChange: (changes: Partial<DiscoverFilters>) => setFilters({ ...filters, ...changes }),
  };
  return (
    <MapAndListLayout
      // On a short screen, an empty or error state does not fit below the map.
      isListExpanded={isListExpanded ?? (isShort && results.isEmpty)}
      onListExpandedChange={setIsListExpanded}
      searchBar={<OriginBar origin={origin} onOriginChange={moveToOrigin} />}
      map={
        <NearbyMap
          tab={tab}
          points={points}
          origin={origin}
          viewport={viewport}
          selection={selection}
          onSearchAround={searchAround}
        />
      }
      tabs={
        <SegmentedControl
          label={t`What to find`}
          options={[
            { value: 'players', label: t`Players` },
            { value: 'venues', label: t`Clubs & venues` },
            { value: 'coaches', label: t`Coaches` },
          ]}
          value={tab}
          onChange={changeTab}
        />
      }
    >
      {tab === 'players' && <PlayerList query={results.playersQuery} {...filterProps} />}
      {tab === 'venues' && (
        <VenueList
          {...results.venueResults}
          {...filterProps}
          selection={selection}
          onSearchFocus={() => setIsListExpanded(true)}
        />
      )}
      {tab === 'coaches' && (
        <CoachList query={results.coachesQuery} origin={origin.position} selection={selection} {...filterProps} />
      )}
    </MapAndListLayout>
  );
}
