import { playerProcedure } from '../../http/procedures';
import { disputeAllResults } from './disputeAllResults';
import { disputeResult } from './disputeResult';
import { confirmResult, getReview, listUnconfirmedResults } from './reviews';

export const disputesRoutes = {
  listUnconfirmed: playerProcedure.disputes.listUnconfirmed.handler(async ({ context }) => ({
    matches: await listUnconfirmedResults(context.server, context.userId),
  })),
  getReview: playerProcedure.disputes.getReview.handler(({ context: { server, userId }, input }) =>
    getReview(server.db, userId, input.matchId, server.clock.getNow()),
  ),
  confirm: playerProcedure.disputes.confirm.handler(({ context, input }) =>
    confirmResult(context.server, context.userId, input.matchId),
  ),
  dispute: playerProcedure.disputes.dispute.handler(({ context, input }) =>
    disputeResult(context.server, context.userId, input.matchId),
  ),
  disputeAll: playerProcedure.disputes.disputeAll.handler(({ context, input }) =>
    disputeAllResults(context.server, context.userId, input.matchId),
  ),
};
