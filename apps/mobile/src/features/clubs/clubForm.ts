import { ClubFieldsSchema } from '@table-tennis/contract';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';

const LocationSchema = v.pick(ClubFieldsSchema, ['regionCode', 'latitude', 'longitude']);

export const ClubFormSchema = v.object({
  ...v.pick(ClubFieldsSchema, ['name', 'city', 'language']).entries,
  /** Starts as null, which is not valid. */
  location: v.pipe(v.nullable(LocationSchema), LocationSchema),
});

export type ClubFormValues = v.InferInput<typeof ClubFormSchema>;
export type ClubFormControl = Control<ClubFormValues, unknown, v.InferOutput<typeof ClubFormSchema>>;
