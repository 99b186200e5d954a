import { expect, test } from 'vitest';
import { createClusterIndex } from './clusters';
import { createRegionAround } from './mapRegions';

const createPoint = (id: string, longitude: number) => ({ id, latitude: 47, longitude, weight: 1 });
const CITY_REGION = createRegionAround({ latitude: 47, longitude: 15 }, 16_000);

test('pins that would overlap form a cluster', () => {
  const index = createClusterIndex([createPoint('a', 15), createPoint('b', 15.002), createPoint('c', 15.08)]);

  expect(
    index
      .listClusters(CITY_REGION)
      .map(({ points }) => points.length)
      .sort(),
  ).toEqual([1, 2]);
});

test('a cluster splits in its expanded region', () => {
  const index = createClusterIndex([createPoint('a', 15), createPoint('b', 15.002)]);

  const [{ expandedRegion }] = index.listClusters(CITY_REGION);

  expect(index.listClusters(expandedRegion)).toHaveLength(2);
});

test('points at one position have no expanded region', () => {
  const index = createClusterIndex([createPoint('a', 15), createPoint('b', 15)]);

  expect(index.listClusters(CITY_REGION)).toMatchObject([{ expandedRegion: null }]);
});

test('a region on the antimeridian has the points of both sides', () => {
  const index = createClusterIndex([createPoint('a', 179.95), createPoint('b', -179.95)]);

  expect(index.listClusters({ ...CITY_REGION, longitude: 180 })).toHaveLength(2);
});
