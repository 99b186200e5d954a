import { playerProcedure } from '../../http/procedures';
import { getHeadToHead } from './headToHead';
import { getMatchHighlights } from './matchHighlights';
import { getStatistics } from './statistics';

export const statisticsRoutes = {
  get: playerProcedure.statistics.get.handler(({ context, input }) =>
    getStatistics(context.server, context.userId, input.period),
  ),
  getHeadToHead: playerProcedure.statistics.getHeadToHead.handler(({ context, input }) =>
    getHeadToHead(context.server.db, context.userId, input.opponentId),
  ),
  getMatchHighlights: playerProcedure.statistics.getMatchHighlights.handler(({ context, input }) =>
    getMatchHighlights(context.server, context.userId, input.matchId),
  ),
};
