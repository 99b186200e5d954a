import { publicProcedure, userProcedure } from '../../http/procedures';
import { getBillingStatus } from './entitlement';
import { recordPurchase } from './recordPurchase';
import { handleStoreNotification } from './storeNotifications';

export const billingRoutes = {
  getStatus: userProcedure.billing.getStatus.handler(({ context }) => getBillingStatus(context.server, context.userId)),
  recordPurchase: userProcedure.billing.recordPurchase.handler(async ({ context, input }) => {
    await recordPurchase(context.server, context.userId, input);
    return getBillingStatus(context.server, context.userId);
  }),
  receiveAppStoreNotification: publicProcedure.billing.receiveAppStoreNotification.handler(
    async ({ context, input }) => {
      await handleStoreNotification(context.server, 'appStore', input.signedPayload);
      return {};
    },
  ),
  receiveGooglePlayNotification: publicProcedure.billing.receiveGooglePlayNotification.handler(
    async ({ context, input }) => {
      await handleStoreNotification(context.server, 'googlePlay', input.message.data);
      return {};
    },
  ),
};
