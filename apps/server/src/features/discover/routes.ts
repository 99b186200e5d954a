import { MAX_SEARCH_ORIGINS_PER_DAY } from '@table-tennis/contract';
import { playerProcedure } from '../../http/procedures';
import type { RateLimit } from '../../rateLimiter';
import { DAY_MS, SECOND_MS } from '../../time';
import { listNearbyPlayers } from './nearbyPlayers';
import { countNearbyPlayers } from './playerCounts';
import { findSharedCellCenter, setSharedGeohash } from './sharedLocation';

// These limits stop a scan of the map for the cells of players. The app calls both routes at once, so each has its own.
const LIST_ORIGIN_LIMIT: RateLimit = {
  name: 'playerListOrigins',
  maxCount: MAX_SEARCH_ORIGINS_PER_DAY,
  windowSeconds: DAY_MS / SECOND_MS,
};
const COUNT_ORIGIN_LIMIT: RateLimit = { ...LIST_ORIGIN_LIMIT, name: 'playerCountOrigins' };

export const discoverRoutes = {
  listPlayers: playerProcedure.discover.listPlayers.handler(async ({ context, input }) => {
    await context.server.rateLimiter.consumeDistinct(LIST_ORIGIN_LIMIT, context.userId, input.geohash);
    return listNearbyPlayers(context.server.db, context.userId, input);
  }),
  countPlayers: playerProcedure.discover.countPlayers.handler(async ({ context, input }) => {
    await context.server.rateLimiter.consumeDistinct(COUNT_ORIGIN_LIMIT, context.userId, input.geohash);
    return { cells: await countNearbyPlayers(context.server.db, context.userId, input.geohash) };
  }),
  getSharedLocation: playerProcedure.discover.getSharedLocation.handler(async ({ context }) => ({
    cellCenter: await findSharedCellCenter(context.server.db, context.userId),
  })),
  shareLocation: playerProcedure.discover.shareLocation.handler(async ({ context, input }) => {
    await setSharedGeohash(context.server.db, context.userId, input.geohash);
    return {};
  }),
  deleteSharedLocation: playerProcedure.discover.deleteSharedLocation.handler(async ({ context }) => {
    await setSharedGeohash(context.server.db, context.userId, null);
    return {};
  }),
};
