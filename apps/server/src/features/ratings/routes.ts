import { playerProcedure } from '../../http/procedures';
import { previewRatingOutcomes } from './ratings';

export const ratingsRoutes = {
  preview: playerProcedure.ratings.preview.handler(async ({ context, input }) => ({
    outcomes: await previewRatingOutcomes(context.server.db, context.userId, input),
  })),
};
