import { playerProcedure } from '../../http/procedures';
import { createReport } from './createReport';

export const reportsRoutes = {
  create: playerProcedure.reports.create.handler(async ({ context, input }) => {
    await createReport(context.server, context.userId, input);
    return {};
  }),
};
