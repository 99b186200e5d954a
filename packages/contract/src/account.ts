import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { CurrentUserSchema } from './me';

const DataExportSchema = v.object({
  exportedAt: v.string(),
  /** The user's records by section name, such as 'profile' or 'matches'. */
  sections: v.record(v.string(), v.array(v.unknown())),
});
export type DataExport = v.InferOutput<typeof DataExportSchema>;

export const accountContract = {
  exportData: oc
    .route({ method: 'GET', path: '/v1/me/export', summary: 'Export the data stored about the signed-in user' })
    .output(DataExportSchema),
  delete: oc
    .route({ method: 'DELETE', path: '/v1/me', summary: 'Delete the account, and return it as it was' })
    .output(CurrentUserSchema),
};
