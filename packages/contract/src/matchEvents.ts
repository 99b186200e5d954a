import { SIDES, type MatchEvent } from '@table-tennis/scoring';
import * as v from 'valibot';
import { OpaqueIdSchema, SeqSchema, TimestampSchema, UuidSchema } from './fields';
import { LIMITS } from './limits';

export const SideSchema = v.picklist(SIDES);

const PlayerPositionSchema = v.object({ side: SideSchema, playerIndex: v.picklist([0, 1]) });

const originEntries = {
  id: OpaqueIdSchema,
  sourceDevice: v.picklist(['phone', 'watch', 'button', 'screen']),
  deviceId: OpaqueIdSchema,
  capturedAt: TimestampSchema,
};

export const MatchEventSchema: v.GenericSchema<MatchEvent> = v.variant('type', [
  v.object({ ...originEntries, type: v.literal('point'), side: SideSchema }),
  v.object({ ...originEntries, type: v.literal('undo') }),
  v.object({
    ...originEntries,
    type: v.literal('serveOrder'),
    gameIndex: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6)),
    servingPlayer: PlayerPositionSchema,
    receivingPlayer: v.optional(PlayerPositionSchema),
  }),
  v.object({ ...originEntries, type: v.literal('timeOutCall'), side: SideSchema }),
  v.object({ ...originEntries, type: v.literal('endsSwap') }),
  v.object({ ...originEntries, type: v.literal('takeover'), afterSeq: SeqSchema }),
]);

export const AppendEventsInputSchema = v.object({
  matchId: UuidSchema,
  /** The last seq that `events` build on. */
  expectedSeq: SeqSchema,
  events: v.pipe(
    v.array(MatchEventSchema),
    v.minLength(1),
    v.maxLength(LIMITS.eventsPerAppend),
    v.check((events) => new Set(events.map((event) => event.id)).size === events.length, 'must have distinct ids'),
    v.checkItems(
      (event, index) => event.type !== 'takeover' || index === 0,
      'a takeover must be the first event of its batch',
    ),
  ),
});
export type AppendEventsInput = v.InferOutput<typeof AppendEventsInputSchema>;
