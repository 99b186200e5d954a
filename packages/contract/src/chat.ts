import { oc } from '@orpc/contract';
import * as v from 'valibot';
import {
  EmptyResponseSchema,
  QueryNumberSchema,
  SeqSchema,
  TimeCursorSchema,
  TimestampSchema,
  UuidSchema,
} from './fields';
import { MatchSchema } from './matches';
import { PlayerSummarySchema } from './players';
import { createMultilineTextSchema } from './text';

export const CHAT_LIMITS = {
  memberCount: 4,
  messageMaxLength: 2_000,
  proposalNoteMaxLength: 200,
  proposalMaxDaysAhead: 365,
  /** Unread messages are counted up to this number per conversation. */
  unreadCount: 99,
} as const;

export const CHAT_ERROR_STATUSES = {
  CONVERSATION_CLOSED: 409,
  MESSAGE_ID_IN_USE: 409,
  PROPOSAL_ANSWERED: 409,
  PROPOSAL_EXPIRED: 409,
  ANSWER_NOT_ALLOWED: 422,
  LEAVE_NOT_ALLOWED: 422,
  PROPOSAL_VENUE_NOT_FOUND: 422,
} as const;

export const MessageBodySchema = createMultilineTextSchema(1, CHAT_LIMITS.messageMaxLength);
export const ProposalNoteSchema = createMultilineTextSchema(0, CHAT_LIMITS.proposalNoteMaxLength);

export const MessageInputSchema = v.variant('kind', [
  v.object({ kind: v.literal('text'), body: MessageBodySchema }),
  v.object({
    kind: v.literal('proposal'),
    body: v.optional(ProposalNoteSchema, ''),
    proposalAt: TimestampSchema,
    venueId: v.optional(UuidSchema),
    isChallenge: v.optional(v.boolean(), false),
  }),
]);
export type MessageInput = v.InferOutput<typeof MessageInputSchema>;

const ProposalAnswerSchema = v.picklist(['accepted', 'declined', 'cancelled']);
export type ProposalAnswer = v.InferOutput<typeof ProposalAnswerSchema>;

const ProposalSchema = v.object({
  kind: v.literal('proposal'),
  body: v.string(),
  proposalAt: v.string(),
  /** `name` is null for an unnamed venue. */
  venue: v.nullable(v.object({ id: v.string(), name: v.nullable(v.string()) })),
  isChallenge: v.boolean(),
  state: v.picklist(['open', 'expired', ...ProposalAnswerSchema.options]),
});
export type Proposal = v.InferOutput<typeof ProposalSchema>;

/** A proposal that nobody has answered expires at its proposed time. */
export function getProposalState(
  { state, proposalAt }: Pick<Proposal, 'state' | 'proposalAt'>,
  nowMs: number,
): Proposal['state'] {
  return state === 'open' && Date.parse(proposalAt) <= nowMs ? 'expired' : state;
}

/** What every member sees of a match. Its players' `ratingChange` is always null. */
const MatchCardSchema = v.object({
  ...v.pick(MatchSchema, ['sideA', 'sideB', 'status', 'games', 'winningSide', 'isReversed']).entries,
  kind: v.literal('match'),
  matchId: v.string(),
  /** Only a participant has access to the match itself. */
  isParticipant: v.boolean(),
});
export type MatchCard = v.InferOutput<typeof MatchCardSchema>;

const MessageContentSchema = v.variant('kind', [
  v.object({ kind: v.literal('text'), body: v.string() }),
  ProposalSchema,
  v.object({ kind: v.literal('answer'), answer: ProposalAnswerSchema, proposalAt: v.string() }),
  MatchCardSchema,
  /** The sender left the conversation. */
  v.object({ kind: v.literal('departure') }),
  /** A moderator removed the content. */
  v.object({ kind: v.literal('removed') }),
]);
export type MessageContent = v.InferOutput<typeof MessageContentSchema>;

/** The sender may have left the conversation. Both fields are null once they have deleted their account. */
const MessageSenderSchema = v.object({ senderId: v.nullable(v.string()), senderName: v.nullable(v.string()) });
export type MessageSender = v.InferOutput<typeof MessageSenderSchema>;

const ChatMessageSchema = v.object({
  id: v.string(),
  conversationId: v.string(),
  /** The position in the conversation, from 1. Messages of blocked players leave gaps. */
  seq: v.number(),
  ...MessageSenderSchema.entries,
  sentAt: v.string(),
  content: MessageContentSchema,
});
export type ChatMessage = v.InferOutput<typeof ChatMessageSchema>;

const ConversationSchema = v.object({
  id: v.string(),
  isGroup: v.boolean(),
  /** The members other than the caller, without blocked and suspended players. */
  otherMembers: v.array(PlayerSummarySchema),
  /** Set if the conversation is a coaching request to this member. */
  coachId: v.nullable(v.string()),
});
export type Conversation = v.InferOutput<typeof ConversationSchema>;

/** A direct conversation can be left only after the other player has deleted their account; until then, a block ends it. */
export function canLeaveConversation({ isGroup, otherMembers }: Conversation): boolean {
  return isGroup || otherMembers.length === 0;
}

const MessagePreviewSchema = v.object({
  ...MessageSenderSchema.entries,
  kind: v.picklist(['text', 'proposal', 'challenge', 'match', 'departure', 'removed', ...ProposalAnswerSchema.options]),
  /** The start of the message's body. */
  excerpt: v.string(),
  sentAt: v.string(),
});
export type MessagePreview = v.InferOutput<typeof MessagePreviewSchema>;

const ConversationListEntrySchema = v.object({
  ...ConversationSchema.entries,
  lastMessage: MessagePreviewSchema,
  unreadCount: v.number(),
});
export type ConversationListEntry = v.InferOutput<typeof ConversationListEntrySchema>;

const UpcomingProposalSchema = v.object({
  messageId: v.string(),
  proposal: ProposalSchema,
  conversation: ConversationSchema,
});
export type UpcomingProposal = v.InferOutput<typeof UpcomingProposalSchema>;

const OpenConversationInputSchema = v.pipe(
  v.object({
    /** The members other than the caller. */
    userIds: v.pipe(v.array(UuidSchema), v.minLength(1), v.maxLength(CHAT_LIMITS.memberCount - 1)),
    isCoachingRequest: v.optional(v.boolean(), false),
  }),
  v.check(({ userIds }) => new Set(userIds).size === userIds.length, 'a userId must appear only once in userIds'),
  v.check(
    ({ userIds, isCoachingRequest }) => !isCoachingRequest || userIds.length === 1,
    'userIds must hold only the coach if isCoachingRequest is true',
  ),
);
export type OpenConversationInput = v.InferOutput<typeof OpenConversationInputSchema>;

const ConversationKeySchema = v.object({ conversationId: UuidSchema });
const MessageKeySchema = v.object({ conversationId: UuidSchema, messageId: UuidSchema });
export type MessageKey = v.InferOutput<typeof MessageKeySchema>;

export const chatPayloadSchemas = [
  /** On `conversation:{id}`: fetch this new or changed message. */
  v.object({ type: v.literal('messageUpdated'), conversationId: v.string(), messageId: v.string() }),
  /** On a member's `user:{id}`: refetch the chats list, the unread count and the upcoming proposals. */
  v.object({ type: v.literal('conversationUpdated'), conversationId: v.string() }),
  /** On `user:{id}`, after a block or a chat partner's suspension: discard every cached response that can name a player. */
  v.object({ type: v.literal('visiblePlayersChanged') }),
] as const;

const CONVERSATION_PATH = '/v1/conversations/{conversationId}';
const MESSAGE_PATH = `${CONVERSATION_PATH}/messages/{messageId}`;

export const chatContract = {
  openConversation: oc
    .route({ method: 'POST', path: '/v1/conversations', summary: 'Get or create the conversation with some players' })
    .input(OpenConversationInputSchema)
    .output(ConversationSchema),
  listConversations: oc
    .route({ method: 'GET', path: '/v1/conversations', summary: 'List own conversations, latest message first' })
    .input(v.object({ cursor: v.optional(TimeCursorSchema) }))
    .output(v.object({ conversations: v.array(ConversationListEntrySchema), nextCursor: v.nullable(v.string()) })),
  getConversation: oc
    .route({ method: 'GET', path: CONVERSATION_PATH, summary: 'Get a conversation' })
    .input(ConversationKeySchema)
    .output(ConversationSchema),
  leaveConversation: oc
    .route({ method: 'DELETE', path: `${CONVERSATION_PATH}/membership`, summary: 'Leave a conversation' })
    .input(ConversationKeySchema)
    .output(EmptyResponseSchema),
  markRead: oc
    .route({ method: 'PUT', path: `${CONVERSATION_PATH}/read-position`, summary: 'Mark messages up to a seq as read' })
    .input(v.object({ ...ConversationKeySchema.entries, seq: SeqSchema }))
    .output(EmptyResponseSchema),
  listMessages: oc
    .route({ method: 'GET', path: `${CONVERSATION_PATH}/messages`, summary: 'List messages, newest first' })
    .input(v.object({ ...ConversationKeySchema.entries, cursor: v.optional(v.pipe(QueryNumberSchema, SeqSchema)) }))
    .output(v.object({ messages: v.array(ChatMessageSchema), nextCursor: v.nullable(v.number()) })),
  getMessage: oc
    .route({ method: 'GET', path: MESSAGE_PATH, summary: 'Get a message' })
    .input(MessageKeySchema)
    .output(ChatMessageSchema),
  sendMessage: oc
    .route({ method: 'PUT', path: MESSAGE_PATH, summary: 'Send a text or a proposal; a repeat changes nothing' })
    .input(v.object({ ...MessageKeySchema.entries, content: MessageInputSchema }))
    .output(ChatMessageSchema),
  answerProposal: oc
    .route({ method: 'PUT', path: `${MESSAGE_PATH}/answer`, summary: 'Accept, decline or cancel a proposal' })
    .input(v.object({ ...MessageKeySchema.entries, answer: ProposalAnswerSchema }))
    .output(ChatMessageSchema),
  getUnreadCount: oc
    .route({ method: 'GET', path: '/v1/me/unread-message-count', summary: 'Count own unread messages' })
    .output(v.object({ unreadCount: v.number() })),
  listUpcomingProposals: oc
    .route({ method: 'GET', path: '/v1/me/upcoming-proposals', summary: 'List accepted proposals, soonest first' })
    .output(v.object({ proposals: v.array(UpcomingProposalSchema) })),
};
