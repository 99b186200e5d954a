import { playerProcedure } from '../../http/procedures';
import { createCodeSheetUrl } from './codeSheetLinks';
import { lookUpTableCode } from './lookUpTableCode';
import { createTable, deleteTable, regenerateTableCode, releaseTable, updateTable } from './tableManagement';
import { listManagedTables, listTables, selectTableStatus } from './tableQueries';

const { tables } = playerProcedure;

export const tablesRoutes = {
  list: tables.list.handler(async ({ context, input }) => ({
    tables: await listTables(context.server.db, input.clubId, context.userId),
  })),
  listManaged: tables.listManaged.handler(({ context, input }) =>
    listManagedTables(context.server, input.clubId, context.userId),
  ),
  lookUpCode: tables.lookUpCode.handler(({ context, input }) =>
    lookUpTableCode(context.server, context.userId, input.code),
  ),
  getStatus: tables.getStatus.handler(({ context, input }) => selectTableStatus(context.server, input.tableId)),
  create: tables.create.handler(({ context, input }) => createTable(context.server, context.userId, input)),
  update: tables.update.handler(async ({ context, input }) => {
    await updateTable(context.server, context.userId, input);
    return {};
  }),
  delete: tables.delete.handler(async ({ context, input }) => {
    await deleteTable(context.server, context.userId, input.tableId);
    return {};
  }),
  regenerateCode: tables.regenerateCode.handler(async ({ context, input }) => ({
    code: await regenerateTableCode(context.server, context.userId, input.tableId),
  })),
  release: tables.release.handler(async ({ context, input }) => {
    await releaseTable(context.server, context.userId, input.tableId);
    return {};
  }),
  createCodeSheetLink: tables.createCodeSheetLink.handler(async ({ context, input }) => ({
    url: await createCodeSheetUrl(context.server, context.userId, input.clubId),
  })),
};
