import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { EmptyResponseSchema, LanguageSchema, UuidSchema } from './fields';
import { createTypedCodeSchema } from './tables';

export const PAIRING_CODE_LENGTH = 8;
export const PAIRING_CODE_LIFETIME_MS = 10 * 60_000;

export const PairingCodeSchema = createTypedCodeSchema(PAIRING_CODE_LENGTH);

const PairingTargetSchema = v.object({
  clubId: UuidSchema,
  /** Null for the club's hall view. */
  tableId: v.nullable(UuidSchema),
});
export type PairingTarget = v.InferOutput<typeof PairingTargetSchema>;

export const ScreenCredentialsSchema = v.object({ screenId: v.string(), screenToken: v.string() });
export type ScreenCredentials = v.InferOutput<typeof ScreenCredentialsSchema>;

const BoardSchema = v.object({
  tableId: v.string(),
  label: v.string(),
  /** The table's current match, or one that has just finished on it. */
  matchId: v.nullable(v.string()),
});
export type Board = v.InferOutput<typeof BoardSchema>;

const ScreenTableSchema = v.object({
  code: v.string(),
  url: v.string(),
  isMirrored: v.boolean(),
  isTouchScoringEnabled: v.boolean(),
});
export type ScreenTable = v.InferOutput<typeof ScreenTableSchema>;

export const ScreenContentSchema = v.object({
  clubName: v.string(),
  language: LanguageSchema,
  topPlayers: v.array(v.object({ displayName: v.string(), rating: v.number() })),
  /** Null for a hall view. */
  ownTable: v.nullable(ScreenTableSchema),
  /** The own table's board, or every board of the club for a hall view. */
  boards: v.array(BoardSchema),
  /** Countdowns use this, because a television's clock is often wrong. */
  serverTime: v.string(),
});
export type ScreenContent = v.InferOutput<typeof ScreenContentSchema>;

export const screensContract = {
  createPairingCode: oc
    .route({ method: 'POST', path: '/v1/clubs/{clubId}/pairing-codes', summary: 'Create a single-use pairing code' })
    .input(PairingTargetSchema)
    .output(v.object({ pairingCode: v.string(), screenUrl: v.string() })),
  pair: oc
    .route({ method: 'POST', path: '/v1/screens', summary: 'Exchange a pairing code for a screen token' })
    .input(v.object({ pairingCode: PairingCodeSchema }))
    .output(ScreenCredentialsSchema),
  unpair: oc
    .route({ method: 'DELETE', path: '/v1/screens/{screenId}', summary: 'Revoke a screen’s token, as an admin' })
    .input(v.object({ screenId: UuidSchema }))
    .output(EmptyResponseSchema),
  getContent: oc
    .route({ method: 'GET', path: '/v1/screen', summary: 'Get what the calling screen shows' })
    .output(ScreenContentSchema),
  resumeMatch: oc
    .route({
      method: 'PUT',
      path: '/v1/screen/match',
      summary: 'Occupy the table again for a match this screen scores',
    })
    .input(v.object({ matchId: UuidSchema }))
    .output(EmptyResponseSchema),
};
