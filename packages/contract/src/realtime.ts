import * as v from 'valibot';
import { chatPayloadSchemas } from './chat';
import { clubPayloadSchemas } from './clubs';
import { isErrorCode, type ErrorCode } from './errors';
import { UUID_PATTERN } from './fields';
import { AppendEventsInputSchema } from './matchEvents';
import { matchPayloadSchemas } from './matches';
import { CurrentUserUpdatedSchema } from './me';
import { notificationPayloadSchemas } from './notifications';
import { tablePayloadSchemas } from './tables';

export const REALTIME_PATH = '/v1/realtime';
export const HEARTBEAT_INTERVAL_MS = 15_000;
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const CHANNEL_KINDS = ['match', 'conversation', 'user', 'table'] as const;
export type Channel = `${(typeof CHANNEL_KINDS)[number]}:${string}`;

const CHANNEL_PATTERN = new RegExp(`^(${CHANNEL_KINDS.join('|')}):${UUID_PATTERN}$`);
const ChannelSchema = v.custom<Channel>(
  (value) => typeof value === 'string' && CHANNEL_PATTERN.test(value),
  'must be match, conversation, user or table, a colon and a lower-case UUID',
);

export const ChannelPayloadSchema = v.variant('type', [
  ...matchPayloadSchemas,
  CurrentUserUpdatedSchema,
  ...tablePayloadSchemas,
  ...clubPayloadSchemas,
  ...chatPayloadSchemas,
  ...notificationPayloadSchemas,
]);
export type ChannelPayload = v.InferOutput<typeof ChannelPayloadSchema>;

export const ClientMessageSchema = v.variant('type', [
  v.object({
    type: v.literal('append'),
    requestId: v.pipe(v.number(), v.safeInteger()),
    input: AppendEventsInputSchema,
  }),
  v.object({ type: v.literal('authenticate'), token: v.string() }),
  v.object({ type: v.literal('subscribe'), channel: ChannelSchema }),
  v.object({ type: v.literal('unsubscribe'), channel: ChannelSchema }),
]);
export type ClientMessage = v.InferOutput<typeof ClientMessageSchema>;

const MatchProgressSchema = v.object({ matchId: v.string(), lastSeq: v.number(), hasEnded: v.boolean() });
export type MatchProgress = v.InferOutput<typeof MatchProgressSchema>;

const errorEntries = { code: v.custom<ErrorCode>(isErrorCode), message: v.string() };

export const ServerMessageSchema = v.variant('type', [
  v.object({ type: v.literal('publication'), channel: ChannelSchema, payload: ChannelPayloadSchema }),
  v.object({ type: v.literal('appended'), requestId: v.number(), lastSeq: v.number() }),
  v.object({ type: v.literal('appendRejected'), requestId: v.number(), ...errorEntries }),
  v.object({ type: v.literal('authenticated') }),
  v.object({ type: v.literal('subscribed'), channel: ChannelSchema }),
  v.object({ type: v.literal('subscriptionRejected'), channel: ChannelSchema, ...errorEntries }),
  v.object({ type: v.literal('heartbeat'), matches: v.array(MatchProgressSchema) }),
  v.object({ type: v.literal('error'), ...errorEntries }),
]);
export type ServerMessage = v.InferOutput<typeof ServerMessageSchema>;
