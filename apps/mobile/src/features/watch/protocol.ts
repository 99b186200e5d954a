import { LanguageSchema, OpaqueIdSchema, SideSchema } from '@table-tennis/contract';
import * as v from 'valibot';

// WatchProtocol.swift and WatchProtocol.kt declare the same messages. All three are tested against test/watchFixtures.
export const PROTOCOL_VERSION = 1;
export const MAX_INPUTS_PER_MESSAGE = 100;
const MAX_TEXT_LENGTH = 50_000;
const MAX_EPOCH_MS = Date.parse('2199-12-31T00:00:00Z');

const EpochMsSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_EPOCH_MS));

export const WatchActionSchema = v.picklist(['pointA', 'pointB', 'undo', 'confirm', 'rematch']);

const WatchInputSchema = v.object({
  eventId: OpaqueIdSchema,
  /** Counts this watch's inputs from 1, across matches. */
  localSeq: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  action: WatchActionSchema,
  matchId: OpaqueIdSchema,
  /** The `revision` that the watch showed at `capturedAtMs`. */
  revision: OpaqueIdSchema,
  capturedAtMs: EpochMsSchema,
  /** Whether the previous input was for the same match and still unacknowledged at `capturedAtMs`. */
  followsPendingInput: v.boolean(),
});
export type WatchInput = v.InferOutput<typeof WatchInputSchema>;
export type WatchAction = WatchInput['action'];

const WatchMessageSchema = v.object({
  protocolVersion: v.literal(PROTOCOL_VERSION),
  watchId: OpaqueIdSchema,
  batteryPercent: v.nullish(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)), null),
  /** By the watch's clock. Null if the system stores the message and delivers it at an unknown later time. */
  sentAtMs: v.nullish(EpochMsSchema, null),
  /** Starts at the oldest unacknowledged input. An empty list requests a snapshot. */
  inputs: v.pipe(
    v.array(WatchInputSchema),
    v.maxLength(MAX_INPUTS_PER_MESSAGE),
    v.check(hasConsecutiveSeqs, 'localSeq values must be consecutive'),
  ),
});
export type WatchMessage = v.InferOutput<typeof WatchMessageSchema>;

export const RejectionReasonSchema = v.picklist([
  'scoreChanged',
  'matchEnded',
  'notScoringDevice',
  'tooManyEvents',
  'quotaUsedUp',
  'watchForgotten',
]);
export type RejectionReason = v.InferOutput<typeof RejectionReasonSchema>;

export const AcknowledgementSchema = v.object({
  watchId: v.string(),
  /** Every input up to this one is stored on the phone or rejected. */
  localSeq: v.number(),
  /** The rejections that the watch may not have received yet. */
  rejections: v.array(v.object({ localSeq: v.number(), reason: RejectionReasonSchema })),
});
export type Acknowledgement = v.InferOutput<typeof AcknowledgementSchema>;

const SideSnapshotSchema = v.object({ name: v.string(), pointCount: v.number(), gameCount: v.number() });
export type SideSnapshot = v.InferOutput<typeof SideSnapshotSchema>;

const MatchSnapshotSchema = v.object({
  matchId: v.string(),
  /** Identifies the position in the match's event log. The watch only returns it. */
  revision: v.string(),
  /** 'complete' waits for the result to be confirmed; 'readOnly' is scored on another phone or a table screen. */
  status: v.picklist(['live', 'complete', 'ended', 'readOnly']),
  sideA: SideSnapshotSchema,
  sideB: SideSnapshotSchema,
  servingSide: SideSchema,
  /** Null in singles, where it would repeat the side's name. */
  serverName: v.nullish(v.string(), null),
  winningSide: v.nullish(SideSchema, null),
  hint: v.nullish(v.picklist(['countedTwice', 'changeEnds', 'timeOut', 'matchPoint', 'gamePoint']), null),
  /** The user's own, once the server has rated the match. */
  ratingChange: v.nullish(v.number(), null),
  canUndo: v.boolean(),
  canRematch: v.boolean(),
  isUploadDelayed: v.boolean(),
});
export type MatchSnapshot = v.InferOutput<typeof MatchSnapshotSchema>;

const SnapshotSchema = v.object({
  protocolVersion: v.literal(PROTOCOL_VERSION),
  /** `snapshotSeq` orders the snapshots of one `relayId`, which changes with the user and the installation. */
  relayId: v.string(),
  snapshotSeq: v.number(),
  language: LanguageSchema,
  acknowledgements: v.array(AcknowledgementSchema),
  match: v.nullish(MatchSnapshotSchema, null),
});
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;

export function parseWatchMessage(text: string): WatchMessage | null {
  return parseText(WatchMessageSchema, text);
}

export function parseSnapshot(text: string): Snapshot | null {
  return parseText(SnapshotSchema, text);
}

/** Returns null for text that is truncated, too long or otherwise invalid. */
function parseText<Output>(schema: v.GenericSchema<unknown, Output>, text: string): Output | null {
  const textSchema = v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH), v.parseJson(), schema);
  const result = v.safeParse(textSchema, text, { abortEarly: true });
  return result.success ? result.output : null;
}

function hasConsecutiveSeqs(inputs: WatchInput[]): boolean {
  return inputs.every((input, index) => input.localSeq - index === inputs[0]?.localSeq);
}
