import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useActiveColorScheme } from '../../src/ui/theme';
import type { Pixel, Size } from './mapProjection';

const PALETTES = {
  light: { land: '#E7EBF0', park: '#CDE8D0', water: '#B3D4F5', street: '#F8FAFC', road: '#FFFFFF' },
  dark: { land: '#141C33', park: '#15332F', water: '#15305C', street: '#1F2946', road: '#2C385C' },
};

const BLOCK_SIZE = 46;
const BLOCKS_PER_ROAD = 4;
const BLOCKS_PER_RIVER = 11;
const PARK_PROBABILITY = 0.14;

type SceneryProps = { size: Size; topLeft: Pixel };

/** An unbounded map: a warped grid of streets with parks and rivers, the same on every run. */
export function FakeMapScenery({ size, topLeft }: SceneryProps): ReactNode {
  const palette = PALETTES[useActiveColorScheme()];
  const paths = buildPaths({ size, topLeft });
  return (
    <Svg width={size.width} height={size.height} aria-hidden>
      <Rect width={size.width} height={size.height} fill={palette.land} />
      <Path d={paths.streets} stroke={palette.street} strokeWidth={2} />
      <Path d={paths.parks} fill={palette.park} stroke={palette.park} />
      <Path d={paths.rivers} stroke={palette.water} strokeWidth={16} strokeLinecap="round" />
      <Path d={paths.roads} stroke={palette.road} strokeWidth={6} strokeLinecap="round" />
    </Svg>
  );
}

function buildPaths({ size, topLeft }: SceneryProps): Record<'streets' | 'roads' | 'parks' | 'rivers', string> {
  function formatCorner(column: number, row: number): string {
    const x = (column + 0.9 * Math.sin(row * 0.31) + 0.3 * Math.sin(column * 1.3 + row * 0.2)) * BLOCK_SIZE;
    const y = (row + 0.9 * Math.sin(column * 0.27) + 0.3 * Math.sin(row * 1.1 - column * 0.3)) * BLOCK_SIZE;
    return `${(x - topLeft.x).toFixed(1)} ${(y - topLeft.y).toFixed(1)}`;
  }
  const formatRiverPoint = (column: number, row: number): string =>
    formatCorner(column + 1.4 * Math.sin(row * 0.5), row);

  const paths = { streets: '', roads: '', parks: '', rivers: '' };
  for (const column of listBlockIndexes(topLeft.x, size.width)) {
    for (const row of listBlockIndexes(topLeft.y, size.height)) {
      const corner = formatCorner(column, row);
      const rightCorner = formatCorner(column + 1, row);
      const lowerCorner = formatCorner(column, row + 1);
      paths[row % BLOCKS_PER_ROAD === 0 ? 'roads' : 'streets'] += `M${corner}L${rightCorner}`;
      paths[column % BLOCKS_PER_ROAD === 0 ? 'roads' : 'streets'] += `M${corner}L${lowerCorner}`;
      if (getNoise(Math.floor(column / 2), Math.floor(row / 2)) < PARK_PROBABILITY)
        paths.parks += `M${corner}L${rightCorner}L${formatCorner(column + 1, row + 1)}L${lowerCorner}Z`;
      if (column % BLOCKS_PER_RIVER !== 0) continue;
      for (const step of [0, 0.25, 0.5, 0.75])
        paths.rivers += `M${formatRiverPoint(column, row + step)}L${formatRiverPoint(column, row + step + 0.25)}`;
    }
  }
  return paths;
}

/** Includes the blocks outside the view that the warp can move into it. */
function listBlockIndexes(start: number, length: number): number[] {
  const firstIndex = Math.floor(start / BLOCK_SIZE) - 3;
  return Array.from({ length: Math.ceil(length / BLOCK_SIZE) + 7 }, (_value, index) => firstIndex + index);
}

function getNoise(column: number, row: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43_758.5453) % 1;
}
