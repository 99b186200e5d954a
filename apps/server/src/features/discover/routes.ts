import { playerProcedure } from '../../http/procedures';
import { listNearbyPlayers } from './nearbyPlayers';
import { countNearbyPlayers } from './playerCounts';
import { findSharedCellCenter, setSharedGeohash } from './sharedLocation';

export const discoverRoutes = {
  listPlayers: playerProcedure.discover.listPlayers.handler(({ context, input }) =>
    listNearbyPlayers(context.server.db, context.userId, input),
  ),
  countPlayers: playerProcedure.discover.countPlayers.handler(async ({ context, input }) => ({
    cells: await countNearbyPlayers(context.server.db, context.userId, input.geohash),
  })),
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
