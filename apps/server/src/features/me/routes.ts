import { userProcedure } from '../../http/procedures';
import { getCurrentUser } from './currentUser';
import { saveLocaleSettings, saveProfile } from './profile';

export const meRoutes = {
  get: userProcedure.me.get.handler(({ context }) => getCurrentUser(context.server, context.userId)),
  saveProfile: userProcedure.me.saveProfile.handler(async ({ context, input }) => {
    await saveProfile(context.server, context.userId, input);
    return getCurrentUser(context.server, context.userId);
  }),
  saveLocale: userProcedure.me.saveLocale.handler(async ({ context, input }) => {
    await saveLocaleSettings(context.server.db, context.userId, input);
    return getCurrentUser(context.server, context.userId);
  }),
};
