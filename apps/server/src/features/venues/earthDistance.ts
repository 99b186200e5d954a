import type { Coordinates } from '@table-tennis/contract';
import { sql, type RawBuilder } from 'kysely';

type PointColumn = 'venues.earthPoint' | 'coachProfiles.earthPoint';

function buildEarthPoint({ latitude, longitude }: Coordinates): RawBuilder<string> {
  return sql<string>`get_earth_point(${latitude}, ${longitude})`;
}

/** The straight line in metres, which is within 2 m of the surface distance up to 100 km. A GiST index sorts by it. */
export function buildDistanceMeters(column: PointColumn, origin: Coordinates): RawBuilder<number> {
  return sql<number>`(${sql.ref(column)} <-> ${buildEarthPoint(origin)})`;
}

/**
 * The enclosing cube limits an index scan to the radius. With this condition PostgreSQL reads and sorts every row
 * inside it, so a query for only the nearest rows omits it and applies the radius after its LIMIT.
 */
export function isWithinRadius(column: PointColumn, origin: Coordinates, radiusMeters: number): RawBuilder<boolean> {
  return sql<boolean>`(${sql.ref(column)} <@ cube_enlarge(${buildEarthPoint(origin)}, ${radiusMeters}, 3)
    AND ${buildDistanceMeters(column, origin)} <= ${radiusMeters})`;
}
