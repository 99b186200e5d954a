import { getPackedLength, PACKED_INTEGER_RADIX, packIntegers, unpackIntegers } from './packedIntegers';
import type { Venue } from './venues';

type BundledVenue = {
  id: string;
  name?: string;
  address?: string;
  lat: number;
  lng: number;
  tableCount?: number;
  isIndoor?: boolean;
};

/** The venue file inside the app. The server writes it and the app reads it. */
export type VenueBundle = {
  venues: BundledVenue[];
  /**
   * Most imported venues have neither a name nor an address, and as objects they would triple the file's size.
   * Each key is a latitude rounded down to whole degrees, and its value is a sequence of fixed-width records.
   */
  packedVenues: Record<string, string>;
};

/** The id of an imported venue is this prefix followed by 12 hexadecimal digits. */
export const IMPORTED_VENUE_ID_PREFIX = '00000000-0000-8000-8000-';
export const IMPORTED_VENUE_ID_DIGIT_COUNT = 12;
const IMPORTED_VENUE_ID_PATTERN = new RegExp(`^${IMPORTED_VENUE_ID_PREFIX}[0-9a-f]{${IMPORTED_VENUE_ID_DIGIT_COUNT}}$`);

const UNITS_PER_DEGREE = 100_000;
const INDOOR_VALUES = [null, false, true];
/** A record's fields: id, latitude above the record's key, longitude, tableCount, isIndoor. */
const FIELD_WIDTHS = [8, 3, 4, 1, 1];
const RECORD_LENGTH = getPackedLength(FIELD_WIDTHS);

export function encodeVenueBundle(venues: readonly Venue[]): VenueBundle {
  const bundle: VenueBundle = { venues: [], packedVenues: {} };
  for (const venue of venues) {
    if (isPackable(venue)) {
      const key = Math.floor(venue.latitude);
      bundle.packedVenues[key] = (bundle.packedVenues[key] ?? '') + packVenue(venue, key);
    } else {
      bundle.venues.push({
        id: venue.id,
        name: venue.name ?? undefined,
        address: venue.address ?? undefined,
        lat: Math.round(venue.latitude * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
        lng: Math.round(venue.longitude * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
        tableCount: venue.tableCount ?? undefined,
        isIndoor: venue.isIndoor ?? undefined,
      });
    }
  }
  return bundle;
}

/** Decodes only the venues between `minLatitude` and `maxLatitude`. */
export function decodeVenueBundle(bundle: VenueBundle, minLatitude = -90, maxLatitude = 90): Venue[] {
  const venues = bundle.venues.map(convertToVenue);
  for (let key = Math.floor(minLatitude); key <= maxLatitude; key += 1) {
    const records = bundle.packedVenues[key] ?? '';
    for (let offset = 0; offset < records.length; offset += RECORD_LENGTH)
      venues.push(unpackVenue(records, offset, key));
  }
  return venues.filter(({ latitude }) => latitude >= minLatitude && latitude <= maxLatitude);
}

export function findBundledVenue(bundle: VenueBundle, venueId: string): Venue | null {
  const venue = bundle.venues.find(({ id }) => id === venueId);
  if (venue !== undefined) return convertToVenue(venue);
  if (!IMPORTED_VENUE_ID_PATTERN.test(venueId)) return null;

  const idField = packIntegers([convertIdToNumber(venueId)], FIELD_WIDTHS);
  for (const [key, records] of Object.entries(bundle.packedVenues)) {
    for (let offset = 0; offset < records.length; offset += RECORD_LENGTH) {
      if (records.startsWith(idField, offset)) return unpackVenue(records, offset, Number(key));
    }
  }
  return null;
}

function isPackable({ id, name, address, tableCount }: Venue): boolean {
  const hasText = name !== null || address !== null;
  return IMPORTED_VENUE_ID_PATTERN.test(id) && !hasText && (tableCount ?? 0) < PACKED_INTEGER_RADIX;
}

function packVenue(venue: Venue, baseLatitude: number): string {
  const fields = [
    convertIdToNumber(venue.id),
    Math.round((venue.latitude - baseLatitude) * UNITS_PER_DEGREE),
    Math.round((venue.longitude + 180) * UNITS_PER_DEGREE),
    venue.tableCount ?? 0,
    INDOOR_VALUES.indexOf(venue.isIndoor),
  ];
  return packIntegers(fields, FIELD_WIDTHS);
}

function convertIdToNumber(venueId: string): number {
  return parseInt(venueId.slice(IMPORTED_VENUE_ID_PREFIX.length), 16);
}

function unpackVenue(records: string, offset: number, baseLatitude: number): Venue {
  const fields = unpackIntegers(records, offset, FIELD_WIDTHS);
  const [id = 0, latitudeUnits = 0, longitudeUnits = 0, tableCount = 0, indoorIndex = 0] = fields;
  return convertToVenue({
    id: IMPORTED_VENUE_ID_PREFIX + id.toString(16).padStart(IMPORTED_VENUE_ID_DIGIT_COUNT, '0'),
    lat: (latitudeUnits + baseLatitude * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    lng: (longitudeUnits - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    tableCount: tableCount === 0 ? undefined : tableCount,
    isIndoor: INDOOR_VALUES[indoorIndex] ?? undefined,
  });
}

function convertToVenue(venue: BundledVenue): Venue {
  return {
    id: venue.id,
    name: venue.name ?? null,
    address: venue.address ?? null,
    latitude: venue.lat,
    longitude: venue.lng,
    tableCount: venue.tableCount ?? null,
    isIndoor: venue.isIndoor ?? null,
    clubId: null,
    freeTableCount: null,
  };
}
