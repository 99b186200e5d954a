import type { ComponentType, ReactNode } from 'react';
import type { Position } from './location';

/** A centre, and the height and width around it in degrees. */
export type MapRegion = Position & { latitudeDelta: number; longitudeDelta: number };

/** The heights that other content covers. Regions and the map provider's logo stay between them. */
export type MapInsets = { top: number; bottom: number };

export type MapMarker = {
  /** Must change whenever `content` does, because a native map draws each marker once. */
  key: string;
  position: Position;
  /** For screen readers. */
  label: string;
  /** Centred on `position`. */
  content: ReactNode;
  onPress?: () => void;
};

export type MapViewProps = {
  /** The map moves here each time it receives a new object. In between, the player moves it freely. */
  targetRegion: MapRegion;
  markers: readonly MapMarker[];
  isInteractive: boolean;
  insets: MapInsets;
  /** Called when the map comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (position: Position) => void;
};

export type MapAdapter = {
  /** `MapView` must not be rendered while this is false. */
  isAvailable: () => boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Returns a link that opens the route to `destination` in the phone's maps app. */
  getDirectionsUrl: (destination: Position) => string;
};
