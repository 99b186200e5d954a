import { playerProcedure } from '../../http/procedures';
import { createVenue } from './createVenue';
import { getClubVenue, getVenue, listNearbyVenues } from './venueQueries';

export const venuesRoutes = {
  listNearby: playerProcedure.venues.listNearby.handler(({ context, input }) =>
    listNearbyVenues(context.server.db, input),
  ),
  get: playerProcedure.venues.get.handler(({ context, input }) => getVenue(context.server.db, input.venueId)),
  getForClub: playerProcedure.venues.getForClub.handler(({ context, input }) =>
    getClubVenue(context.server.db, input.clubId),
  ),
  create: playerProcedure.venues.create.handler(({ context, input }) =>
    createVenue(context.server, context.userId, input),
  ),
};
