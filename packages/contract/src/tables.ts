import * as v from 'valibot';

export const tablePayloadSchemas = [
  /** On `table:{id}`: its match, label, code, settings or screen connection changed. */
  v.object({ type: v.literal('tableUpdated'), tableId: v.string() }),
] as const;

export const tablesContract = {};
