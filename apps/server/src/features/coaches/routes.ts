import { playerProcedure } from '../../http/procedures';
import { listNearbyCoaches, selectCoachProfile } from './coachQueries';
import { saveCoachProfile } from './saveCoachProfile';

export const coachesRoutes = {
  listNearby: playerProcedure.coaches.listNearby.handler(({ context, input }) =>
    listNearbyCoaches(context.server, context.userId, input),
  ),
  getOwnProfile: playerProcedure.coaches.getOwnProfile.handler(async ({ context }) => ({
    coachProfile: (await selectCoachProfile(context.server.db, context.userId).executeTakeFirst()) ?? null,
  })),
  saveProfile: playerProcedure.coaches.saveProfile.handler(async ({ context, input }) => {
    await saveCoachProfile(context.server, context.userId, input);
    return { coachProfile: await selectCoachProfile(context.server.db, context.userId).executeTakeFirstOrThrow() };
  }),
};
