import { createApiError } from '../../errors';
import { callerProcedure, playerProcedure, publicProcedure } from '../../http/procedures';
import type { Caller, ScreenCaller } from '../auth/callers';
import { selectScreenContent } from './content';
import { TABLE_SCREEN_PATH } from './pages';
import { createPairingCode, pairScreen, unpairScreen } from './pairing';
import { resumeMatch } from './resumeMatch';

function requireScreen(caller: Caller): ScreenCaller {
  if (caller.kind !== 'screen')
    throw createApiError('UNAUTHORIZED', 'This route needs a screen token, not a session token');
  return caller;
}

export const screensRoutes = {
  createPairingCode: playerProcedure.screens.createPairingCode.handler(async ({ context, input }) => ({
    pairingCode: await createPairingCode(context.server, context.userId, input),
    screenUrl: context.server.config.publicUrl + TABLE_SCREEN_PATH,
  })),
  pair: publicProcedure.screens.pair.handler(({ context, input }) =>
    pairScreen(context.server, input.pairingCode, context.ipAddress),
  ),
  unpair: playerProcedure.screens.unpair.handler(async ({ context, input }) => {
    await unpairScreen(context.server, context.userId, input.screenId);
    return {};
  }),
  getContent: callerProcedure.screens.getContent.handler(({ context }) =>
    selectScreenContent(context.server, requireScreen(context.caller)),
  ),
  resumeMatch: callerProcedure.screens.resumeMatch.handler(async ({ context, input }) => {
    await resumeMatch(context.server, requireScreen(context.caller), input.matchId);
    return {};
  }),
};
