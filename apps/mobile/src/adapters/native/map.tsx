import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import NativeMap, { Marker, type MapPressEvent } from 'react-native-maps';
import type { MapAdapter, MapMarker, MapRegion, MapViewProps } from '../map';

const MARKER_DRAW_DURATION_MS = 500;
/** Apple's map can report a marker's press as its own too, after it has waited for a double tap. */
const REPEATED_PRESS_WINDOW_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function createNativeMap(): MapAdapter {
  return {
    // Without an API key, Google's map ends the Android process with an exception that JavaScript cannot catch.
    isAvailable: () => Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true,
    MapView: NativeMapView,
    getDirectionsUrl: ({ latitude, longitude }) =>
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${latitude},${longitude}`
        : `https://www.google.com/maps/dir/?api=1&destination=${latitude},${longitude}`,
  };
}

/** Google's map reports a negative `longitudeDelta` for a region that spans the antimeridian. */
function normalizeRegion(region: MapRegion): MapRegion {
  return region.longitudeDelta < 0 ? { ...region, longitudeDelta: region.longitudeDelta + 360 } : region;
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

function NativeMapView(props: MapViewProps): ReactNode {
  const { targetRegion, markers, isInteractive, insets, onRegionChange, onPress } = props;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const map = useRef<NativeMap>(null);
  const markerPressedAtMs = useRef(-Infinity);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(targetRegion);
  }, [isReady, targetRegion]);

  function handleMarkerPress(marker: MapMarker, pressedAtMs: number): void {
    markerPressedAtMs.current = pressedAtMs;
    marker.onPress?.();
  }

  function handleMapPress({ nativeEvent, timeStamp }: MapPressEvent): void {
    const isMarkerPress =
      nativeEvent.action === 'marker-press' || timeStamp - markerPressedAtMs.current < REPEATED_PRESS_WINDOW_MS;
    if (!isMarkerPress) onPress?.(nativeEvent.coordinate);
  }

  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={targetRegion}

      // Google's map accepts padding only once it is ready.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      // Otherwise Google's map does not report a press on the label of a park or a shop to `onPress`.
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange?.(normalizeRegion(region))}
      onPress={handleMapPress}
    >
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} hasTitle={isScreenReaderEnabled} onPress={handleMarkerPress} />
      ))}
    </NativeMap>
  );
}

type NativeMarkerProps = {
  marker: MapMarker;
  /** Screen readers get a marker's `title`, never its `accessibilityLabel`. A title also opens a callout on a press. */
  hasTitle: boolean;
  onPress: (marker: MapMarker, pressedAtMs: number) => void;
};

function NativeMarker({ marker, hasTitle, onPress }: NativeMarkerProps): ReactNode {
  // Android copies a tracked marker to a bitmap on every frame, so tracking stops once the content is drawn.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.position.latitude, longitude: marker.position.longitude }}
      anchor={CENTER_ANCHOR}
      title={hasTitle ? marker.label : undefined}
      tracksViewChanges={!isDrawn}
      stopPropagation
      onPress={({ timeStamp }) => onPress(marker, timeStamp)}
    >
      {/* A marker takes the size of its first native child, so view flattening would clip a pin with padding. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
