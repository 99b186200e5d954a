import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { QueryNumberSchema, UuidSchema } from './fields';
import { createSingleLineTextSchema, normalizeSearchText, SearchTextSchema } from './text';

export const VENUE_SEARCH_RADIUS_KM = 50;
export const VENUE_LIMITS = { nameMinLength: 2, nameMaxLength: 60, addressMaxLength: 120, maxTableCount: 200 } as const;

export const VENUE_ERROR_STATUSES = {
  /** `data.venueId` is the venue that is already listed at that position. */
  VENUE_EXISTS: 409,
} as const;

export const CoordinatesSchema = v.object({
  latitude: v.pipe(QueryNumberSchema, v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(QueryNumberSchema, v.minValue(-180), v.maxValue(180)),
});
export type Coordinates = v.InferOutput<typeof CoordinatesSchema>;

/** A null `name`, `address`, `tableCount` or `isIndoor` is unknown. */
const VenueSchema = v.object({
  id: v.string(),
  name: v.nullable(v.string()),
  address: v.nullable(v.string()),
  latitude: v.number(),
  longitude: v.number(),
  tableCount: v.nullable(v.number()),
  isIndoor: v.nullable(v.boolean()),
  clubId: v.nullable(v.string()),
  /** The club's tables without a match. Null unless the venue is a club with registered tables. */
  freeTableCount: v.nullable(v.number()),
});
export type Venue = v.InferOutput<typeof VenueSchema>;

/** A venue matches a query if this text contains each of the query's `getSearchWords`. */
export function getVenueSearchText({ name, address }: Pick<Venue, 'name' | 'address'>): string | null {
  return name === null && address === null ? null : normalizeSearchText(`${name ?? ''} ${address ?? ''}`);
}

export const NewVenueSchema = v.object({
  ...CoordinatesSchema.entries,
  name: createSingleLineTextSchema(VENUE_LIMITS.nameMinLength, VENUE_LIMITS.nameMaxLength),
  address: v.optional(createSingleLineTextSchema(0, VENUE_LIMITS.addressMaxLength), ''),
  tableCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(VENUE_LIMITS.maxTableCount)),
  isIndoor: v.boolean(),
});
export type NewVenue = v.InferOutput<typeof NewVenueSchema>;

const NearbyVenuesInputSchema = v.object({ ...CoordinatesSchema.entries, query: v.optional(SearchTextSchema) });
export type NearbyVenuesInput = v.InferOutput<typeof NearbyVenuesInputSchema>;

const NearbyVenuesSchema = v.object({
  venues: v.array(VenueSchema),
  /** An app hides these in its bundled list. */
  removedVenueIds: v.array(v.string()),
});
export type NearbyVenues = v.InferOutput<typeof NearbyVenuesSchema>;

export const venuesContract = {
  listNearby: oc
    .route({ method: 'GET', path: '/v1/nearby/venues', summary: 'List the nearest clubs and venues' })
    .input(NearbyVenuesInputSchema)
    .output(NearbyVenuesSchema),
  get: oc
    .route({ method: 'GET', path: '/v1/venues/{venueId}', summary: 'Get a venue' })
    .input(v.object({ venueId: UuidSchema }))
    .output(VenueSchema),
  getForClub: oc
    .route({ method: 'GET', path: '/v1/clubs/{clubId}/venue', summary: 'Get the venue of a club' })
    .input(v.object({ clubId: UuidSchema }))
    .output(VenueSchema),
  create: oc
    .route({ method: 'POST', path: '/v1/venues', summary: 'Add a missing venue' })
    .input(NewVenueSchema)
    .output(VenueSchema),
};
