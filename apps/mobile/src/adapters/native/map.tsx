import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import type { MapAdapter, MapMarker, MapViewProps } from '../map';

const MARKER_DRAW_DURATION_MS = 500;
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

function NativeMapView({
  targetRegion,
  markers,
  isInteractive,
  insets = { top: 0, bottom: 0 },
  onRegionChange,
  onPress,
}: MapViewProps): ReactNode {
  const colorScheme = useColorScheme();
  const map = useRef<NativeMap>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(targetRegion);
  }, [isReady, targetRegion]);

  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={targetRegion}
      userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
      // Google's map accepts padding only once it is ready.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange?.(region)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(nativeEvent.coordinate);
      }}
    >
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </NativeMap>
  );
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactNode {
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
      accessibilityLabel={marker.label}
      tracksViewChanges={!isDrawn}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {marker.content}
    </Marker>
  );
}
