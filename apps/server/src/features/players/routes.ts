import { playerProcedure } from '../../http/procedures';
import { searchPlayers } from './search';
import { listPlayerSuggestions } from './suggestions';

export const playersRoutes = {
  search: playerProcedure.players.search.handler(async ({ context, input }) => ({
    players: await searchPlayers(context.server.db, context.userId, input.query),
  })),
  listSuggestions: playerProcedure.players.listSuggestions.handler(({ context }) =>
    listPlayerSuggestions(context.server.db, context.userId),
  ),
};
