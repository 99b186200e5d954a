import { userProcedure } from '../../http/procedures';
import { savePushToken } from './pushTokens';
import { muteNotificationKind, selectNotificationSettings, unmuteNotificationKind } from './settings';

export const notificationsRoutes = {
  savePushToken: userProcedure.notifications.savePushToken.handler(async ({ context, input }) => {
    await savePushToken(context.server, context.sessionId, input.token);
    return {};
  }),
  getSettings: userProcedure.notifications.getSettings.handler(({ context }) =>
    selectNotificationSettings(context.server.db, context.userId),
  ),
  saveSetting: userProcedure.notifications.saveSetting.handler(async ({ context: { server, userId }, input }) => {
    if (input.isMuted) await muteNotificationKind(server.db, userId, input.kind);
    else await unmuteNotificationKind(server.db, userId, input.kind);
    return selectNotificationSettings(server.db, userId);
  }),
};
