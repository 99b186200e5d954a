import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { createCursorSchema, EmptyResponseSchema, LevelSchema } from './fields';
import { PlayerSummarySchema } from './players';

/** A cell of this length is 4.9 km high and at most as wide. */
export const GEOHASH_LENGTH = 5;
/** The upper bounds of the distance bands, measured between the centres of two cells. */
export const DISTANCE_BANDS_KM = [5, 10, 25] as const;
export const SIMILAR_RATING_RANGE = 100;
/** The map omits a cell with fewer players, because a count of one would mark where one person lives. */
export const MIN_CELL_PLAYER_COUNT = 2;
/** The number of different cells from which one user can search for players in 24 hours. */
export const MAX_SEARCH_ORIGINS_PER_DAY = 20;

const GeohashSchema = v.pipe(
  v.string(),
  v.regex(/^[0-9b-hjkmnp-z]*$/, 'must be a lower-case geohash'),
  v.length(GEOHASH_LENGTH, `must have ${GEOHASH_LENGTH} characters`),
);

/** `<band>_<rating difference>_<userId>` of the last player on the previous page. */
const NearbyPlayersCursorSchema = createCursorSchema(/\d{1,2}_\d{1,6}/);

const NearbyPlayersInputSchema = v.object({
  geohash: GeohashSchema,
  level: v.optional(LevelSchema),
  ratingRange: v.optional(v.picklist(['any', 'similar']), 'any'),
  cursor: v.optional(NearbyPlayersCursorSchema),
});
export type NearbyPlayersInput = v.InferOutput<typeof NearbyPlayersInputSchema>;

const NearbyPlayerSchema = v.object({ ...PlayerSummarySchema.entries, distanceBandKm: v.picklist(DISTANCE_BANDS_KM) });
export type NearbyPlayer = v.InferOutput<typeof NearbyPlayerSchema>;

const NearbyPlayersPageSchema = v.object({ players: v.array(NearbyPlayerSchema), nextCursor: v.nullable(v.string()) });
export type NearbyPlayersPage = v.InferOutput<typeof NearbyPlayersPageSchema>;

const CellCenterSchema = v.object({ latitude: v.number(), longitude: v.number() });

const PlayerCellSchema = v.object({ ...CellCenterSchema.entries, playerCount: v.number() });
export type PlayerCell = v.InferOutput<typeof PlayerCellSchema>;

export const discoverContract = {
  listPlayers: oc
    .route({
      method: 'GET',
      path: '/v1/nearby/players',
      summary: 'List players who share their location, by distance band and then by closeness of rating',
    })
    .input(NearbyPlayersInputSchema)
    .output(NearbyPlayersPageSchema),
  countPlayers: oc
    .route({ method: 'GET', path: '/v1/nearby/player-counts', summary: 'Count the players in each nearby cell' })
    .input(v.object({ geohash: GeohashSchema }))
    .output(v.object({ cells: v.array(PlayerCellSchema) })),
  getSharedLocation: oc
    .route({ method: 'GET', path: '/v1/me/location', summary: 'Get the centre of the cell that the user shares' })
    .output(v.object({ cellCenter: v.nullable(CellCenterSchema) })),
  shareLocation: oc
    .route({ method: 'PUT', path: '/v1/me/location', summary: 'Appear to players near a cell' })
    .input(v.object({ geohash: GeohashSchema }))
    .output(EmptyResponseSchema),
  deleteSharedLocation: oc
    .route({ method: 'DELETE', path: '/v1/me/location', summary: 'Stop sharing and delete the stored cell' })
    .output(EmptyResponseSchema),
};
