import {
  getPlayerUserIds,
  getProposalState,
  type ChatMessage,
  type Match,
  type MatchCard,
  type MatchPlayer,
  type MessageContent,
  type MessageKey,
  type Proposal,
} from '@table-tennis/contract';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/paging';
import type { DB, Messages } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';
import { selectMatches } from '../matches/matchQueries';
import { isMessageVisibleTo, requireConversationAccess } from './access';

/** The display name of the sender of the query's `messages` row. */
export const SENDER_NAME = sql<string | null>`(SELECT display_name FROM players WHERE id = messages.sender_id)`;

type MessageRow = Selectable<Messages> & { senderName: string | null; venue: Proposal['venue'] };
type MessagePage = { messages: ChatMessage[]; nextCursor: number | null };

/** Starts a query for the messages whose senders `viewerId` may see. It does not check membership. */
export function selectVisibleMessages(db: Database, viewerId: string): SelectQueryBuilder<DB, 'messages', MessageRow> {
  return db
    .selectFrom('messages')
    .selectAll('messages')
    .select(SENDER_NAME.as('senderName'))
    .select(
      sql<Proposal['venue']>`(
        SELECT json_build_object('id', venues.id, 'name', venues.name) FROM venues
        WHERE venues.id = messages.venue_id AND venues.removed_at IS NULL
      )`.as('venue'),
    )
    .where(isMessageVisibleTo(viewerId));
}

export async function listMessages(
  context: ServerContext,
  viewerId: string,
  { conversationId, cursor }: { conversationId: string; cursor?: number },
): Promise<MessagePage> {
  await requireConversationAccess(context.db, conversationId, viewerId);
  let query = selectVisibleMessages(context.db, viewerId)
    .where('conversationId', '=', conversationId)
    .orderBy('seq', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor !== undefined) query = query.where('seq', '<', cursor);

  const { pageRows, nextCursor } = createPage(await query.execute(), (row) => row.seq);
  return { messages: await convertToMessages(context, pageRows, viewerId), nextCursor };
}

/** It does not check membership. */
export async function selectMessage(
  context: ServerContext,
  viewerId: string,
  { conversationId, messageId }: MessageKey,
): Promise<ChatMessage> {
  const rows = await selectVisibleMessages(context.db, viewerId)
    .where('id', '=', messageId)
    .where('conversationId', '=', conversationId)
    .execute();
  const [message] = await convertToMessages(context, rows, viewerId);
  if (message === undefined) throw createNotFoundError('messageId', messageId);
  return message;
}

export async function convertToMessages(
  { db, clock }: ServerContext,
  rows: MessageRow[],
  viewerId: string,
): Promise<ChatMessage[]> {
  const matchIds = rows.flatMap((row) => row.matchId ?? []);
  const matches = await selectMatches(db, matchIds, viewerId);

  function getContent(row: MessageRow): MessageContent {
    if (row.isRemoved) return { kind: 'removed' };
    if (row.kind === 'text') return { kind: 'text', body: row.body };
    if (row.kind === 'departure') return { kind: 'departure' };
    const match = matches.find(({ id }) => id === row.matchId);
    return match === undefined ? getProposalContent(row, clock.getNow()) : convertToMatchCard(match, viewerId);
  }

  return rows.map((row) => ({
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    senderId: row.senderId,
    senderName: row.senderName,
    sentAt: row.sentAt.toISOString(),
    content: getContent(row),
  }));
}

function getProposalContent(row: MessageRow, now: Date): MessageContent {
  const { id, kind, body, venue, isChallenge, proposalState } = row;
  if (row.proposalAt === null || proposalState === null)
    throw new Error(`messageId ${id} of kind ${kind} has no proposal`);

  const proposalAt = row.proposalAt.toISOString();
  if (kind === 'answer' && proposalState !== 'open') return { kind, answer: proposalState, proposalAt };
  const state = getProposalState({ state: proposalState, proposalAt }, now.getTime());
  return { kind: 'proposal', body, proposalAt, venue, isChallenge, state };
}

function convertToMatchCard(match: Match, viewerId: string): MatchCard {
  const removeRatingChange = (player: MatchPlayer): MatchPlayer => ({ ...player, ratingChange: null });
  return {
    kind: 'match',
    matchId: match.id,
    isParticipant: [match.creatorId, ...getPlayerUserIds([...match.sideA, ...match.sideB])].includes(viewerId),
    sideA: match.sideA.map(removeRatingChange),
    sideB: match.sideB.map(removeRatingChange),
    status: match.status,
    games: match.games,
    winningSide: match.winningSide,
    isReversed: match.isReversed,
  };
}
