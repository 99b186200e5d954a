import { userProcedure } from '../../http/procedures';
import { getCurrentUser } from '../me/currentUser';
import { deleteAccount } from './deleteAccount';
import { exportUserData } from './exportUserData';

export const accountRoutes = {
  exportData: userProcedure.account.exportData.handler(({ context }) => exportUserData(context.server, context.userId)),
  delete: userProcedure.account.delete.handler(async ({ context }) => {
    const user = await getCurrentUser(context.server, context.userId);
    await deleteAccount(context.server, context.userId);
    return user;
  }),
};
