import { playerProcedure } from '../../http/procedures';
import { getRankingPage } from './rankings';

export const rankingsRoutes = {
  list: playerProcedure.rankings.list.handler(({ context, input }) =>
    getRankingPage(context.server, context.userId, input),
  ),
};
