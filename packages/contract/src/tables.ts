import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { EmptyResponseSchema, UuidSchema } from './fields';
import { MatchPlayerSchema, MatchTableSchema, ScoreSchema } from './matches';
import { createSingleLineTextSchema } from './text';

export const TABLE_LIMITS = {
  codeLength: 6,
  labelMaxLength: 20,
  /** A hall view needs two subscriptions for each table, within `LIMITS.subscriptionsPerSocket`. */
  tablesPerClub: 40,
} as const;

/** A code that a person types: letter case, spaces and hyphens do not matter. */
export function createTypedCodeSchema(length: number): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(/[\s-]/g, '').toUpperCase()),
    v.regex(new RegExp(`^[A-Z0-9]{${length}}$`), `must be ${length} letters or digits`),
  );
}

/** 'K7M 4QX' */
export function formatTypedCode(code: string): string {
  return `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
}

export const TableCodeSchema = createTypedCodeSchema(TABLE_LIMITS.codeLength);
export const TableLabelSchema = createSingleLineTextSchema(1, TABLE_LIMITS.labelMaxLength);

/** The content of a table's QR code. */
export function getTableUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/t/${code}`;
}

/** Returns the code in a table's link, or null. The host is ignored, so printed codes stay valid if it changes. */
export function parseTableUrl(text: string): string | null {
  const result = v.safeParse(TableCodeSchema, /^https?:\/\/[^/]+\/t\/(\w+)\/?$/i.exec(text.trim())?.[1]);
  return result.success ? result.output : null;
}

export const tablePayloadSchemas = [
  /** On `table:{id}`: its match, label, code, settings, screen connection or club changed. */
  v.object({ type: v.literal('tableUpdated'), tableId: v.string() }),
] as const;

/** What any signed-in player may see of a table. */
const ClubTableSchema = v.object({
  id: v.string(),
  label: v.string(),
  /** Null while the table is free. */
  liveMatch: v.nullable(
    v.object({
      sideA: v.array(MatchPlayerSchema),
      sideB: v.array(MatchPlayerSchema),
      currentGame: ScoreSchema,
      gamesWon: ScoreSchema,
    }),
  ),
});
export type ClubTable = v.InferOutput<typeof ClubTableSchema>;

const PairedScreenSchema = v.object({ id: v.string(), isConnected: v.boolean() });
export type PairedScreen = v.InferOutput<typeof PairedScreenSchema>;

const ManagedTableSchema = v.object({
  ...ClubTableSchema.entries,
  code: v.string(),
  isMirrored: v.boolean(),
  isTouchScoringEnabled: v.boolean(),
  screen: v.nullable(PairedScreenSchema),
});
export type ManagedTable = v.InferOutput<typeof ManagedTableSchema>;

const ManagedTablesSchema = v.object({
  tables: v.array(ManagedTableSchema),
  hallScreen: v.nullable(PairedScreenSchema),
});
export type ManagedTables = v.InferOutput<typeof ManagedTablesSchema>;

const TableLookupSchema = v.object({
  table: MatchTableSchema,
  isInUse: v.boolean(),
  /** The table's current match, if the caller takes part in it. */
  ownMatchId: v.nullable(v.string()),
});
export type TableLookup = v.InferOutput<typeof TableLookupSchema>;

const TableStatusSchema = v.object({
  currentMatchId: v.nullable(v.string()),
  screenConnection: v.picklist(['none', 'connected', 'disconnected']),
});
export type TableStatus = v.InferOutput<typeof TableStatusSchema>;

const UpdateTableInputSchema = v.object({
  tableId: UuidSchema,
  label: v.optional(TableLabelSchema),
  isMirrored: v.optional(v.boolean()),
  isTouchScoringEnabled: v.optional(v.boolean()),
});
export type UpdateTableInput = v.InferOutput<typeof UpdateTableInputSchema>;

const ClubInputSchema = v.object({ clubId: UuidSchema });
const TableInputSchema = v.object({ tableId: UuidSchema });

export const tablesContract = {
  list: oc
    .route({ method: 'GET', path: '/v1/clubs/{clubId}/tables', summary: 'List a club’s tables with their live scores' })
    .input(ClubInputSchema)
    .output(v.object({ tables: v.array(ClubTableSchema) })),
  listManaged: oc
    .route({ method: 'GET', path: '/v1/clubs/{clubId}/managed-tables', summary: 'List codes and screens, as an admin' })
    .input(ClubInputSchema)
    .output(ManagedTablesSchema),
  lookUpCode: oc
    .route({ method: 'GET', path: '/v1/table-codes/{code}', summary: 'Find the table of a scanned or typed code' })
    .input(v.object({ code: TableCodeSchema }))
    .output(TableLookupSchema),
  getStatus: oc
    .route({ method: 'GET', path: '/v1/tables/{tableId}/status', summary: 'Get a table’s match and screen connection' })
    .input(TableInputSchema)
    .output(TableStatusSchema),
  create: oc
    .route({ method: 'POST', path: '/v1/clubs/{clubId}/tables', summary: 'Add a table' })
    .input(v.object({ clubId: UuidSchema, label: TableLabelSchema }))
    .output(ManagedTableSchema),
  update: oc
    .route({ method: 'PATCH', path: '/v1/tables/{tableId}', summary: 'Rename a table or change its screen’s settings' })
    .input(UpdateTableInputSchema)
    .output(EmptyResponseSchema),
  delete: oc
    .route({ method: 'DELETE', path: '/v1/tables/{tableId}', summary: 'Remove a table and unpair its screen' })
    .input(TableInputSchema)
    .output(EmptyResponseSchema),
  regenerateCode: oc
    .route({ method: 'POST', path: '/v1/tables/{tableId}/code', summary: 'Replace a table’s code' })
    .input(TableInputSchema)
    .output(v.object({ code: v.string() })),
  release: oc
    .route({ method: 'POST', path: '/v1/tables/{tableId}/release', summary: 'Free a table; its match goes on' })
    .input(TableInputSchema)
    .output(EmptyResponseSchema),
  createCodeSheetLink: oc
    .route({ method: 'POST', path: '/v1/clubs/{clubId}/code-sheet-links', summary: 'Link to the printable QR codes' })
    .input(ClubInputSchema)
    .output(v.object({ url: v.string() })),
};
