import { playerProcedure } from '../../http/procedures';
import { getPlayerProfile } from './playerProfile';

export const profilesRoutes = {
  get: playerProcedure.profiles.get.handler(({ context, input }) =>
    getPlayerProfile(context.server, context.userId, input.userId),
  ),
};
