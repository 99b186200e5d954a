import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { MapMarker, MapViewProps } from '../../src/adapters/map';
import { FakeMapScenery } from './FakeMapScenery';
import { createProjection, type Pixel } from './mapProjection';

const MARKER_BOX_SIZE = 120;
const MAX_TAP_DISTANCE = 4;

/** Draws an invented town and pans by dragging. */
export function FakeMapView(props: MapViewProps): ReactNode {
  const { targetRegion, markers, isInteractive, insets, onRegionChange, onPress } = props;
  const [size, setSize] = useState({ width: 390, height: 400 });
  const [lastPan, setLastPan] = useState({ targetRegion, region: targetRegion });
  const [drag, setDrag] = useState<{ start: Pixel; offset: Pixel } | null>(null);
  const region = lastPan.targetRegion === targetRegion ? lastPan.region : targetRegion;
  const offset = drag?.offset ?? { x: 0, y: 0 };
  const center = { x: size.width / 2, y: (size.height + insets.top - insets.bottom) / 2 };
  const projection = createProjection(region, size.width, { x: center.x + offset.x, y: center.y + offset.y });

  function moveDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = drag?.start ?? { x: pageX, y: pageY };
    setDrag({ start, offset: { x: pageX - start.x, y: pageY - start.y } });
  }

  function endDrag({ nativeEvent }: GestureResponderEvent): void {
    setDrag(null);
    if (Math.hypot(offset.x, offset.y) <= MAX_TAP_DISTANCE) {
      onPress?.(projection.getPosition({ x: nativeEvent.locationX, y: nativeEvent.locationY }));
      return;
    }
    const newRegion = { ...region, ...projection.getPosition(center) };
    setLastPan({ targetRegion, region: newRegion });
    onRegionChange?.(newRegion);
  }

  function renderMarker({ key, position, label, content, onPress: onMarkerPress }: MapMarker): ReactNode {
    const { x, y } = projection.getPixel(position);
    if (x < 0 || x > size.width || y < 0 || y > size.height) return null;
    return (
      <View key={key} style={[styles.markerBox, { left: x - MARKER_BOX_SIZE / 2, top: y - MARKER_BOX_SIZE / 2 }]}>
        <Pressable role={onMarkerPress === undefined ? 'img' : 'button'} aria-label={label} onPress={onMarkerPress}>
          {content}
        </Pressable>
      </View>
    );
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <FakeMapScenery size={size} topLeft={projection.topLeft} />
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => isInteractive}
        onResponderGrant={moveDrag}
        onResponderMove={moveDrag}
        onResponderRelease={endDrag}
        onResponderTerminate={() => setDrag(null)}
      />
      {markers.map(renderMarker)}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
