import { radii } from '@table-tennis/theme';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '../../adapters/location';
import type { MapMarker } from '../../adapters/map';
import { useAdapters } from '../../runtime/contexts';
import { useColors } from '../../ui';
import { MapErrorBoundary } from './MapErrorBoundary';
import { createRegionAround } from './mapRegions';

const MAP_WIDTH_METERS = 1_500;
const NO_INSETS = { top: 0, bottom: 0 };

type MapCardProps = {
  center: Position;
  marker?: MapMarker;
  height: number;
  /** Without it, the map is a picture that does not move. */
  onPress?: (position: Position) => void;
};

/** A street map with one marker, among the cards of a screen. Without a working map it renders nothing. */
export function MapCard({ center: { latitude, longitude }, marker, height, onPress }: MapCardProps): ReactNode {
  const colors = useColors();
  const { map } = useAdapters();
  const region = useMemo(() => createRegionAround({ latitude, longitude }, MAP_WIDTH_METERS), [latitude, longitude]);
  const isInteractive = onPress !== undefined;
  if (!map.isAvailable()) return null;

  return (
    <MapErrorBoundary>
      <View style={[styles.card, { height, borderColor: colors.border }, !isInteractive && styles.picture]}>
        <map.MapView
          targetRegion={region}
          markers={marker === undefined ? [] : [marker]}
          isInteractive={isInteractive}
          insets={NO_INSETS}
          onPress={onPress}
        />
      </View>
    </MapErrorBoundary>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  picture: { pointerEvents: 'none' },
});
