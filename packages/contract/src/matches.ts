import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { OpaqueIdSchema, QueryNumberSchema, SeqSchema, TimestampSchema, UuidSchema } from './fields';
import { LIMITS } from './limits';
import { AppendEventsInputSchema, MatchEventSchema, SideSchema } from './matchEvents';
import { createSingleLineTextSchema } from './text';

export const BEST_OF_OPTIONS = [3, 5, 7] as const;

export const MatchSetupSchema = v.object({
  type: v.picklist(['singles', 'doubles']),
  bestOf: v.picklist(BEST_OF_OPTIONS),
  firstServingSide: SideSchema,
});

export const ScoreSchema = v.object({ a: v.number(), b: v.number() });

export const GuestNameSchema = createSingleLineTextSchema(1, LIMITS.displayNameMaxLength);

const PlayerInputSchema = v.union(
  [v.object({ userId: UuidSchema }), v.object({ guestName: GuestNameSchema })],
  'must be {userId} or {guestName}',
);
export type PlayerInput = v.InferOutput<typeof PlayerInputSchema>;

const CreateMatchInputSchema = v.pipe(
  v.object({
    ...MatchSetupSchema.entries,
    matchId: UuidSchema,
    rated: v.boolean(),
    sideA: v.array(PlayerInputSchema),
    sideB: v.array(PlayerInputSchema),
    scoringDeviceId: OpaqueIdSchema,
    /** When the device created the match; defaults to the arrival time, and is never later. */
    createdAt: v.optional(TimestampSchema),
    /** The time of this request by the clock of `createdAt`. The quota month is corrected by that clock's error. */
    sentAt: v.optional(TimestampSchema),
    /** The table's public code. The match is stored without the table if the code is unknown. */
    tableCode: v.optional(v.pipe(v.string(), v.regex(/^[A-Z0-9]{6}$/))),
    /**
     * 'required' fails with TABLE_IN_USE or NOT_FOUND unless the match gets the table, 'ifFree' stores the
     * match either way, and 'none' only records where a complete match was played.
     */
    tableOccupancy: v.optional(v.picklist(['required', 'ifFree', 'none']), 'ifFree'),
    conversationId: v.optional(UuidSchema),
  }),
  v.check(({ type, sideA, sideB }) => {
    const expectedPlayerCount = type === 'singles' ? 1 : 2;
    return sideA.length === expectedPlayerCount && sideB.length === expectedPlayerCount;
  }, 'sideA and sideB must each have 1 player for singles and 2 for doubles'),
  v.check(({ sideA, sideB }) => {
    const userIds = getPlayerUserIds([...sideA, ...sideB]);
    return new Set(userIds).size === userIds.length;
  }, 'a userId must appear only once in sideA and sideB'),
);
export type CreateMatchInput = v.InferOutput<typeof CreateMatchInputSchema>;

export function getPlayerUserIds(players: readonly (PlayerInput | MatchPlayer)[]): string[] {
  return players.flatMap((player) => ('userId' in player && player.userId !== null ? [player.userId] : []));
}

export const MatchPlayerSchema = v.object({
  /** 'anonymous' replaces a player who was unavailable at upload or is blocked; 'deleted', one who left later. */
  kind: v.picklist(['user', 'guest', 'anonymous', 'deleted']),
  /** Set only for kind 'user'. */
  userId: v.nullable(v.string()),
  /** Set only for kinds 'user' and 'guest'. */
  name: v.nullable(v.string()),
  ratingChange: v.nullable(v.object({ before: v.number(), after: v.number() })),
});
export type MatchPlayer = v.InferOutput<typeof MatchPlayerSchema>;

const OutcomeSchema = v.picklist(['completed', 'retired', 'abandoned']);

export const MatchEndingSchema = v.object({ outcome: OutcomeSchema, retiringSide: v.optional(SideSchema) });
export type MatchEnding = v.InferOutput<typeof MatchEndingSchema>;

const FinishMatchInputSchema = v.pipe(
  v.object({ ...MatchEndingSchema.entries, matchId: UuidSchema, expectedSeq: SeqSchema }),
  v.check(
    ({ outcome, retiringSide }) => (outcome === 'retired') === (retiringSide !== undefined),
    "retiringSide must be set if and only if outcome is 'retired'",
  ),
);
export type FinishMatchInput = v.InferOutput<typeof FinishMatchInputSchema>;

export const MatchTableSchema = v.object({
  id: v.string(),
  /** The code that the match was created with. */
  code: v.string(),
  label: v.string(),
  clubId: v.string(),
  clubName: v.string(),
});
export type MatchTable = v.InferOutput<typeof MatchTableSchema>;

export const MatchSchema = v.object({
  ...MatchSetupSchema.entries,
  id: v.string(),
  sideA: v.array(MatchPlayerSchema),
  sideB: v.array(MatchPlayerSchema),
  rated: v.boolean(),
  /** Why a match that was requested as rated is not. */
  unratedReason: v.nullable(v.picklist(['guest', 'quota'])),
  status: v.picklist(['pending', 'live', 'finished', 'abandoned']),
  outcome: v.nullable(OutcomeSchema),
  games: v.array(ScoreSchema),
  winningSide: v.nullable(SideSchema),
  /** Whether a dispute has reversed the result. */
  isReversed: v.boolean(),
  lastSeq: v.number(),
  creatorId: v.nullable(v.string()),
  scoringDeviceId: v.string(),
  /** Null while a table screen is scoring. */
  scoringUserId: v.nullable(v.string()),
  endedByUserId: v.nullable(v.string()),
  /** The creator's name, if the creator does not play. */
  umpireName: v.nullable(v.string()),
  table: v.nullable(MatchTableSchema),
  conversationId: v.nullable(v.string()),
  createdAt: v.string(),
  startedAt: v.nullable(v.string()),
  /** From the first point to the last; null until the match has ended. */
  durationSeconds: v.nullable(v.number()),
});
export type Match = v.InferOutput<typeof MatchSchema>;

export function hasMatchEnded(match: Pick<Match, 'status'>): boolean {
  return match.status === 'finished' || match.status === 'abandoned';
}

export const matchPayloadSchemas = [
  /** On `match:{id}`, and on `table:{id}` while the match occupies that table. */
  v.object({
    type: v.literal('matchEvents'),
    matchId: v.string(),
    afterSeq: v.number(),
    events: v.array(MatchEventSchema),
  }),
  /** Refetch the match and its events. On the same channels, and on each participant's `user:{id}`. */
  v.object({ type: v.literal('matchUpdated'), matchId: v.string() }),
] as const;

export const matchesContract = {
  create: oc
    .route({ method: 'PUT', path: '/v1/matches/{matchId}', summary: 'Create a match; a repeat changes nothing' })
    .input(CreateMatchInputSchema)
    .output(MatchSchema),
  get: oc
    .route({ method: 'GET', path: '/v1/matches/{matchId}', summary: 'Get a match' })
    .input(v.object({ matchId: UuidSchema }))
    .output(MatchSchema),
  appendEvents: oc
    .route({ method: 'POST', path: '/v1/matches/{matchId}/events', summary: 'Append events; stored ids are skipped' })
    .input(AppendEventsInputSchema)
    .output(v.object({ lastSeq: v.number() })),
  listEvents: oc
    .route({ method: 'GET', path: '/v1/matches/{matchId}/events', summary: 'List the events after a seq, in order' })
    .input(v.object({ matchId: UuidSchema, afterSeq: v.optional(v.pipe(QueryNumberSchema, SeqSchema), 0) }))
    .output(v.object({ events: v.array(MatchEventSchema) })),
  finish: oc
    .route({ method: 'POST', path: '/v1/matches/{matchId}/finish', summary: 'End a match and apply ratings once' })
    .input(FinishMatchInputSchema)
    .output(MatchSchema),
  listOpen: oc
    .route({ method: 'GET', path: '/v1/me/open-matches', summary: 'List own matches that have not ended' })
    .output(v.object({ matches: v.array(MatchSchema) })),
  listHistory: oc
    .route({ method: 'GET', path: '/v1/me/matches', summary: 'List own ended matches, newest first' })
    .input(v.object({ cursor: v.optional(UuidSchema) }))
    .output(v.object({ matches: v.array(MatchSchema), nextCursor: v.nullable(v.string()) })),
};
