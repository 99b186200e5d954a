import type { Position } from '../../src/adapters/location';
import type { MapRegion } from '../../src/adapters/map';

export type Pixel = { x: number; y: number };
export type Size = { width: number; height: number };

type Projection = {
  /** The view's corner, in pixels from latitude 0 and longitude 0. */
  topLeft: Pixel;
  getPixel: (position: Position) => Pixel;
  getPosition: (pixel: Pixel) => Position;
};

const RADIANS_PER_DEGREE = Math.PI / 180;

/** A Mercator projection in which `region` is `width` pixels wide and has its centre at `center`. */
export function createProjection(region: MapRegion, width: number, center: Pixel): Projection {
  const pixelsPerRadian = width / (region.longitudeDelta * RADIANS_PER_DEGREE);
  const getX = (longitude: number): number => longitude * RADIANS_PER_DEGREE * pixelsPerRadian;
  const getY = (latitude: number): number => -Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) * pixelsPerRadian;
  const topLeft = { x: getX(region.longitude) - center.x, y: getY(region.latitude) - center.y };

  return {
    topLeft,
    getPixel: ({ latitude, longitude }) => ({
      x: getX(region.longitude + wrapLongitude(longitude - region.longitude)) - topLeft.x,
      y: getY(latitude) - topLeft.y,
    }),
    getPosition: ({ x, y }) => ({
      latitude: Math.atan(Math.sinh(-(y + topLeft.y) / pixelsPerRadian)) / RADIANS_PER_DEGREE,
      longitude: wrapLongitude((x + topLeft.x) / pixelsPerRadian / RADIANS_PER_DEGREE),
    }),
  };
}

function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.round(longitude / 360);
}
