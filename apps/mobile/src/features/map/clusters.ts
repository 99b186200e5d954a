import Supercluster from 'supercluster';
import type { Position } from '../../adapters/location';
import type { MapRegion } from '../../adapters/map';
import { getLongitudeScale } from './mapRegions';

/** The tile is as wide as a phone's screen, so that a cluster radius is in screen points. */
const CLUSTER_OPTIONS = { extent: 390, maxZoom: 16 };
const CLUSTER_RADIUS = 52;
/** From this many points on, clusters are wider so that their pins leave the map readable. */
const DENSE_POINT_COUNT = 100;
const DENSE_CLUSTER_RADIUS = 80;
const BOUNDS_RATIO = 0.75;

/** `weight` is what the point adds to the count of its cluster. */
export type MapPoint = Position & { id: string; weight: number };

export type Cluster<Point> = {
  position: Position;
  points: Point[];
  /** The closer view in which the cluster splits. Null for one point, and for points that share a position. */
  expandedRegion: MapRegion | null;
};

type ClusterIndex<Point> = { listClusters: (region: MapRegion) => Cluster<Point>[] };

export function createClusterIndex<Point extends MapPoint>(points: readonly Point[]): ClusterIndex<Point> {
  const radius = points.length < DENSE_POINT_COUNT ? CLUSTER_RADIUS : DENSE_CLUSTER_RADIUS;
  const index = new Supercluster<{ point: Point }, object>({ ...CLUSTER_OPTIONS, radius }).load(
    points.map((point) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [point.longitude, point.latitude] },
      properties: { point },
    })),
  );

  function listClusters(region: MapRegion): Cluster<Point>[] {
    const features = index.getClusters(getPaddedBounds(region), Math.round(Math.log2(360 / region.longitudeDelta)));

    return features.map(({ geometry, properties }) => {
      if ('point' in properties)
        return { position: properties.point, points: [properties.point], expandedRegion: null };

      const [longitude = 0, latitude = 0] = geometry.coordinates;
      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      const longitudeDelta = 360 / 2 ** expansionZoom;
      return {
        position: { latitude, longitude },
        points: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.point),
        expandedRegion:
          expansionZoom > CLUSTER_OPTIONS.maxZoom
            ? null
            : { latitude, longitude, longitudeDelta, latitudeDelta: longitudeDelta / 4 },
      };
    });
  }

  return { listClusters };
}

/** At least a square around `region`, with a margin for the pins that a short drag reveals. */
function getPaddedBounds(region: MapRegion): [west: number, south: number, east: number, north: number] {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const halfWidth = BOUNDS_RATIO * longitudeDelta;
  const halfHeight = BOUNDS_RATIO * Math.max(latitudeDelta, longitudeDelta * getLongitudeScale(latitude));
  return [longitude - halfWidth, latitude - halfHeight, longitude + halfWidth, latitude + halfHeight];
}
