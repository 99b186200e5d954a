import { getDistance } from 'geolib';
import { useState } from 'react';
import type { Position } from '../../adapters/location';
import type { MapRegion } from '../../adapters/map';
import { createRegionAround } from '../map/mapRegions';
import type { SearchOrigin } from '../map/useSearchOrigin';

const CITY_WIDTH_METERS = 16_000;
/** The map is recentred only if the phone has moved further than this. */
const MIN_RECENTER_DISTANCE_METERS = 2_000;

export type MapViewport = {
  /** The region that the app last requested. */
  targetRegion: MapRegion;
  /** The region that the map shows. */
  visibleRegion: MapRegion;
  setVisibleRegion: (region: MapRegion) => void;
  showRegion: (region: MapRegion) => void;
  showPosition: (position: Position) => void;
};

export function useMapViewport(origin: SearchOrigin): MapViewport {
  const [centeredPosition, setCenteredPosition] = useState(origin.position);
  const [targetRegion, setTargetRegion] = useState(() => createRegionAround(origin.position, CITY_WIDTH_METERS));
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);

  function showRegion(region: MapRegion): void {
    setTargetRegion(region);
    setVisibleRegion(region);
  }

  function showPosition(position: Position): void {
    setCenteredPosition(position);
    showRegion(createRegionAround(position, CITY_WIDTH_METERS));
  }

  const hasPhoneMoved =
    origin.cityName === null && getDistance(centeredPosition, origin.position) > MIN_RECENTER_DISTANCE_METERS;
  if (hasPhoneMoved) showPosition(origin.position);

  return { targetRegion, visibleRegion, setVisibleRegion, showRegion, showPosition };
}
