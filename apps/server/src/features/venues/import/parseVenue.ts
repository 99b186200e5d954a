import { createHash } from 'node:crypto';
import {
  createSingleLineTextSchema,
  IMPORTED_VENUE_ID_DIGIT_COUNT,
  IMPORTED_VENUE_ID_PREFIX,
  VENUE_LIMITS,
  type Coordinates,
  type Venue,
} from '@table-tennis/contract';
import * as v from 'valibot';
import type { VenueSource } from '../../../database/schema.generated';
import { getField, NEGATIVE_VALUES, type SourceRecord } from './sourceRecord';

export type VenueRow = Omit<Venue, 'clubId' | 'freeTableCount'> & { source: VenueSource };

/** The limit of an OpenStreetMap tag. */
const MAX_TEXT_LENGTH = 255;
const OSM_ELEMENT_PATTERN = /^(node|way|relation)\/\d+$/;
const OSM_URL_PATTERN = /^https?:\/\/(?:www\.)?openstreetmap\.org\/((?:node|way|relation)\/\d+)$/;
const INDOOR_VALUES = ['yes', 'y', 'true', '1', 'ja', 'oui', 'si', 'sì', 'sí', 'indoor', 'room', 'area', 'corridor'];
const OUTDOOR_VALUES = [...NEGATIVE_VALUES, 'outdoor'];

/** A coordinate has no thousands separator, so a comma in it is a decimal comma. */
function createCoordinateSchema(limit: number): v.GenericSchema<string, number> {
  const message = `must be in decimal degrees from -${limit} to ${limit}`;
  return v.pipe(
    v.string('is missing'),
    v.regex(/^[+−-]?(\d+|\d*[.,]\d+)(e[+-]?\d+)?°?$/i, message),
    v.transform((text) => parseFloat(text.replace(',', '.').replace('−', '-'))),
    v.check((degrees) => Math.abs(degrees) <= limit, message),
    v.transform((degrees) => Number(degrees.toFixed(7))),
  );
}

const TABLE_COUNT_MESSAGE = `must be a whole number from 1 to ${VENUE_LIMITS.maxTableCount}`;

const VenueFieldsSchema = v.object({
  latitude: createCoordinateSchema(90),
  longitude: createCoordinateSchema(180),
  name: v.optional(createSingleLineTextSchema(0, MAX_TEXT_LENGTH)),
  address: v.optional(createSingleLineTextSchema(0, MAX_TEXT_LENGTH)),
  tableCount: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^\d+([.,]0{1,2})?$/, TABLE_COUNT_MESSAGE),
      v.transform((text) => parseInt(text, 10)),
      v.check((count) => count >= 1 && count <= VENUE_LIMITS.maxTableCount, TABLE_COUNT_MESSAGE),
    ),
  ),
  indoor: v.optional(
    v.pipe(v.string(), v.toLowerCase(), v.picklist([...INDOOR_VALUES, ...OUTDOOR_VALUES], 'must be yes or no')),
  ),
});

export function parseVenue(record: SourceRecord): { venue: VenueRow } | { validationError: string } {
  if (record.validationError !== undefined) return { validationError: record.validationError };

  const result = v.safeParse(VenueFieldsSchema, {
    latitude: getField(record, 'latitude'),
    longitude: getField(record, 'longitude'),
    name: getField(record, 'name'),
    address: getAddress(record),
    tableCount: getField(record, 'tableCount'),
    indoor: getField(record, 'indoor'),
  });
  if (!result.success) {
    const [issue] = result.issues;
    const value = issue.input === undefined ? '' : ` ${JSON.stringify(issue.input)}`;
    return { validationError: `${v.getDotPath(issue) ?? ''}${value} ${issue.message}` };
  }

  const { latitude, longitude, name, address, tableCount, indoor } = result.output;
  if (latitude === 0 && longitude === 0) return { validationError: 'latitude and longitude are both 0' };

  const osmElement = findOsmElement(record);
  const isSingleTable = getField(record, 'leisure') === 'pitch';
  return {
    venue: {
      id: createVenueId(osmElement, { latitude, longitude }),
      name: name || null,
      address: address || null,
      latitude,
      longitude,
      tableCount: tableCount ?? (isSingleTable ? 1 : null),
      isIndoor: indoor === undefined ? inferIsIndoor(record) : INDOOR_VALUES.includes(indoor),
      source: osmElement === undefined ? 'import' : 'openStreetMap',
    },
  };
}

function getAddress(record: SourceRecord): string {
  const street = getField(record, 'street');
  const streetAddress = getField(record, 'address') ?? (street && `${street} ${getField(record, 'houseNumber') ?? ''}`);
  return [streetAddress?.trim(), getField(record, 'city')].filter(Boolean).join(', ');
}

/** By OpenStreetMap's convention, a pitch is outdoors unless it is tagged otherwise. */
function inferIsIndoor(record: SourceRecord): boolean | null {
  const leisure = getField(record, 'leisure');
  if (leisure === 'sports_hall' || (getField(record, 'building') ?? 'no') !== 'no') return true;
  return leisure === 'pitch' ? false : null;
}

/** Returns a reference such as 'node/123'. */
function findOsmElement(record: SourceRecord): string | undefined {
  const id = getField(record, 'osmId') ?? '';
  const type = getField(record, 'osmType')?.toLowerCase() ?? '';
  const linkedElements = [...record.fields.values()].flatMap((value) => OSM_URL_PATTERN.exec(value)?.[1] ?? []);
  return [id, `${type}/${id}`, ...linkedElements].find((reference) => OSM_ELEMENT_PATTERN.test(reference));
}

/** The same venue gets the same id in every import and database, which lets the app match it with its bundled copy. */
function createVenueId(osmElement: string | undefined, { latitude, longitude }: Coordinates): string {
  const key = osmElement ?? `${latitude.toFixed(5)},${longitude.toFixed(5)}`;
  const digest = createHash('sha256').update(key).digest('hex');
  return IMPORTED_VENUE_ID_PREFIX + digest.slice(0, IMPORTED_VENUE_ID_DIGIT_COUNT);
}
