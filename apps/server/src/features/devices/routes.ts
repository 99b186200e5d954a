import { userProcedure } from '../../http/procedures';
import { deletePairedDevice, savePairedDevice, selectPairedDevices } from './pairedDevices';

export const devicesRoutes = {
  list: userProcedure.devices.list.handler(async ({ context }) => ({
    devices: await selectPairedDevices(context.server.db, context.userId),
  })),
  save: userProcedure.devices.save.handler(async ({ context, input }) => {
    await savePairedDevice(context.server.db, context.userId, input);
    return {};
  }),
  delete: userProcedure.devices.delete.handler(async ({ context, input }) => {
    await deletePairedDevice(context.server.db, context.userId, input.id);
    return {};
  }),
};
