import ngeohash from 'ngeohash';
import { isSameVenue } from '../sameVenue';
import type { VenueRow } from './parseVenue';

/** Cells of about 300 m, which stay wider than SAME_VENUE_RADIUS_METERS up to a latitude of 85°. */
const CELL_BIT_DEPTH = 34;

type VenueIndex = {
  addVenue: (venue: VenueRow) => void;
  findSameVenue: (venue: VenueRow) => VenueRow | undefined;
};

export function createVenueIndex(): VenueIndex {
  const venuesByCell = new Map<number, VenueRow[]>();
  const getCell = (venue: VenueRow): number => ngeohash.encode_int(venue.latitude, venue.longitude, CELL_BIT_DEPTH);

  return {
    addVenue(venue) {
      const cell = getCell(venue);
      const cellVenues = venuesByCell.get(cell) ?? [];
      cellVenues.push(venue);
      venuesByCell.set(cell, cellVenues);
    },
    findSameVenue(venue) {
      const cell = getCell(venue);
      return [cell, ...ngeohash.neighbors_int(cell, CELL_BIT_DEPTH)]
        .flatMap((nearbyCell) => venuesByCell.get(nearbyCell) ?? [])
        .find((candidate) => candidate.id === venue.id || isSameVenue(candidate, venue));
    },
  };
}
