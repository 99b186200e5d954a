import { useState } from 'react';
import type { Position } from '../../adapters/location';
import type { MapRegion } from '../../adapters/map';
import { createRegionAround } from '../map/mapRegions';

const CITY_WIDTH_METERS = 16_000;

export type MapViewport = {
  /** Where the app last sent the map. */
  targetRegion: MapRegion;
  /** Where the map is now. */
  visibleRegion: MapRegion;
  setVisibleRegion: (region: MapRegion) => void;
  showRegion: (region: MapRegion) => void;
  showPosition: (position: Position) => void;
};

export function useMapViewport(initialPosition: Position): MapViewport {
  const [targetRegion, setTargetRegion] = useState(() => createRegionAround(initialPosition, CITY_WIDTH_METERS));
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);

  function showRegion(region: MapRegion): void {
    setTargetRegion(region);
    setVisibleRegion(region);
  }

  return {
    targetRegion,
    visibleRegion,
    setVisibleRegion,
    showRegion,
    showPosition: (position) => showRegion(createRegionAround(position, CITY_WIDTH_METERS)),
  };
}
