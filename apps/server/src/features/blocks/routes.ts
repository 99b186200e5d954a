import { playerProcedure } from '../../http/procedures';
import { blockPlayer, listBlockedPlayers, unblockPlayer } from './blocks';

export const blocksRoutes = {
  list: playerProcedure.blocks.list.handler(async ({ context }) => ({
    players: await listBlockedPlayers(context.server.db, context.userId),
  })),
  create: playerProcedure.blocks.create.handler(async ({ context, input }) => {
    await blockPlayer(context.server, context.userId, input.userId);
    return {};
  }),
  delete: playerProcedure.blocks.delete.handler(async ({ context, input }) => {
    await unblockPlayer(context.server, context.userId, input.userId);
    return {};
  }),
};
