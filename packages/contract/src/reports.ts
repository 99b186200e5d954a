import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { EmptyResponseSchema, UuidSchema } from './fields';
import { createMultilineTextSchema } from './text';

export const REPORT_DETAILS_MAX_LENGTH = 500;

export const ReportFieldsSchema = v.object({
  reason: v.picklist(['spam', 'harassment', 'inappropriate', 'unfairPlay', 'wrongInformation', 'other']),
  details: createMultilineTextSchema(0, REPORT_DETAILS_MAX_LENGTH),
});

const ReportInputSchema = v.object({
  subject: v.picklist(['user', 'message', 'club', 'venue', 'match']),
  subjectId: UuidSchema,
  reason: ReportFieldsSchema.entries.reason,
  details: v.optional(ReportFieldsSchema.entries.details, ''),
});
export type ReportInput = v.InferOutput<typeof ReportInputSchema>;
export type ReportSubject = ReportInput['subject'];
export type ReportReason = ReportInput['reason'];

export const reportsContract = {
  create: oc
    .route({ method: 'POST', path: '/v1/reports', summary: 'Report a user, message, club, venue or abandoned match' })
    .input(ReportInputSchema)
    .output(EmptyResponseSchema),
};
