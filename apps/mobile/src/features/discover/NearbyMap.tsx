import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { radii } from '@table-tennis/theme';
import { getDistance } from 'geolib';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '../../adapters/location';
import type { MapMarker } from '../../adapters/map';
import { useAdapters } from '../../runtime/contexts';
import { Button, Text, useColors } from '../../ui';
import { createClusterIndex, type Cluster } from '../map/clusters';
import { ClusterPin, IconPin, OwnPositionDot, PlayerCountPin } from '../map/MapPins';
import { getRegionWidthMeters } from '../map/mapRegions';
import type { SearchOrigin } from '../map/useSearchOrigin';
import { useVenueName } from '../venues/venueTexts';
import { useMapInsets } from './MapAndListLayout';
import type { MapViewport } from './useMapViewport';
import type { NearbyPoint, PinSelection } from './useNearbyPoints';
import type { DiscoverTab } from './useNearbyResults';

/** Nearer to the origin than this, a new search would find much the same. */
const MIN_NEW_SEARCH_DISTANCE_METERS = 2_000;

type NearbyMapProps = {
  tab: DiscoverTab;
  points: NearbyPoint[];
  origin: SearchOrigin;
  viewport: MapViewport;
  selection: PinSelection;
  onSearchAround: (position: Position) => void;
};

export function NearbyMap({ tab, points, origin, viewport, selection, onSearchAround }: NearbyMapProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { map } = useAdapters();
  const getVenueName = useVenueName();
  const insets = useMapInsets();
  const clusterIndex = useMemo(() => createClusterIndex(points), [points]);
  const { visibleRegion } = viewport;
  const center = { latitude: visibleRegion.latitude, longitude: visibleRegion.longitude };
  const hasLeftOrigin =
    getDistance(origin.position, center) >
    Math.max(getRegionWidthMeters(visibleRegion) / 4, MIN_NEW_SEARCH_DISTANCE_METERS);

  function describeCount(count: number): string {
    if (tab === 'players') return t`${plural(count, { one: '# player', other: '# players' })} in this area`;
    if (tab === 'venues') return t`${plural(count, { one: '# venue', other: '# venues' })}`;
    return t`${plural(count, { one: '# coach', other: '# coaches' })}`;
  }

  function createMarker({ position, points: clusterPoints, expandedRegion }: Cluster<NearbyPoint>): MapMarker {
    const ids = clusterPoints.map(({ id }) => id);
    const count = clusterPoints.reduce((sum, point) => sum + point.weight, 0);
    const isSelected = expandedRegion === null && ids.some((id) => selection.ids.includes(id));
    const marker = { key: `${ids[0]}:${count}:${isSelected}`, position, label: describeCount(count) };
    const zoomIn = expandedRegion === null ? undefined : () => viewport.showRegion(expandedRegion);
    const pin = clusterPoints[0]?.pin;
    if (pin === undefined) return { ...marker, content: <PlayerCountPin count={count} />, onPress: zoomIn };

    const hasIcon = count === 1 || isSelected;
    return {
      ...marker,
      label: count === 1 ? getVenueName(pin) : marker.label,
      content: hasIcon ? <IconPin icon={pin.icon} isSelected={isSelected} /> : <ClusterPin count={count} />,
      onPress: zoomIn ?? (() => selection.setIds(isSelected ? [] : ids)),
    };
  }

  const markers = clusterIndex.listClusters(visibleRegion).map(createMarker);
  if (origin.cityName === null)
    markers.unshift({ key: 'origin', position: origin.position, label: t`Your position`, content: <OwnPositionDot /> });

  return (
    <>
      <map.MapView
        targetRegion={viewport.targetRegion}
        markers={markers}
        isInteractive
        insets={insets}
        onRegionChange={viewport.setVisibleRegion}
        onPress={() => selection.setIds([])}
      />
      {hasLeftOrigin && (
        <View style={[styles.searchArea, { top: insets.top }]}>
          <Button
            variant="outline"
            isCompact
            icon={RefreshCw}
            label={t`Search this area`}
            onPress={() => onSearchAround(center)}
            style={[styles.searchAreaButton, { backgroundColor: colors.surfaceSelected }]}
          />
        </View>
      )}
      {tab === 'venues' && (
        <View style={[styles.credit, { bottom: insets.bottom + 4, backgroundColor: colors.surface }]}>
          <Text color="textMuted" allowFontScaling={false} style={styles.creditText}>
            {t`Venues © OpenStreetMap`}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchArea: { position: 'absolute', alignSelf: 'center', maxWidth: '90%' },
  searchAreaButton: { borderRadius: radii.pill, boxShadow: '0 2px 10px rgba(4, 8, 20, 0.18)' },
  // The corners hold the map provider's logo and legal link.
  credit: { position: 'absolute', alignSelf: 'center', paddingHorizontal: 8, borderRadius: radii.pill },
  creditText: { fontSize: 11, lineHeight: 18 },
});
