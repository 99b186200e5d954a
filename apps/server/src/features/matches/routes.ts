import { callerProcedure, playerProcedure } from '../../http/procedures';
import { requireMatchAccess } from './access';
import { appendMatchEvents } from './appendMatchEvents';
import { createMatch } from './createMatch';
import { selectMatchEvents } from './eventQueries';
import { finishMatch } from './finishMatch';
import { listMatches } from './matchLists';
import { selectMatch } from './matchQueries';

export const matchesRoutes = {
  create: playerProcedure.matches.create.handler(({ context, input }) =>
    createMatch(context.server, context.userId, input),
  ),
  get: callerProcedure.matches.get.handler(async ({ context: { server, caller }, input }) => {
    await requireMatchAccess(server.db, input.matchId, caller.id);
    return selectMatch(server.db, input.matchId, caller.id);
  }),
  appendEvents: callerProcedure.matches.appendEvents.handler(({ context, input }) =>
    appendMatchEvents(context.server, context.caller.id, input),
  ),
  listEvents: callerProcedure.matches.listEvents.handler(async ({ context: { server, caller }, input }) => {
    await requireMatchAccess(server.db, input.matchId, caller.id);
    return { events: await selectMatchEvents(server.db, input.matchId, input.afterSeq) };
  }),
  finish: callerProcedure.matches.finish.handler(({ context, input }) =>
    finishMatch(context.server, context.caller, input),
  ),
  listOpen: playerProcedure.matches.listOpen.handler(({ context }) =>
    listMatches(context.server.db, { userId: context.userId, hasMatchEnded: false }),
  ),
  listHistory: playerProcedure.matches.listHistory.handler(({ context, input }) =>
    listMatches(context.server.db, { userId: context.userId, hasMatchEnded: true, cursor: input.cursor }),
  ),
};
