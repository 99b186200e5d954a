import { randomUUID } from 'node:crypto';
import type { MessageInput } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../src/context';
import { answerProposal } from '../../src/features/chat/answerProposal';
import { postMatchCard } from '../../src/features/chat/matchCards';
import { openConversation } from '../../src/features/chat/openConversation';
import { sendMessage } from '../../src/features/chat/sendMessage';
import { markMessagesRead } from '../../src/features/chat/unreadMessages';
import { addMilliseconds, MINUTE_MS } from '../../src/time';
import { DEMO_CONVERSATIONS, type DemoConversation, type DemoMessage } from './conversations';
import { createContextAt } from './pastContext';
import type { DemoPlayers } from './players';

const VENUE_NAME = 'Riverside Sports Hall';

/** Writes Mara's conversations through the real services. */
export async function loadDemoChat(context: ServerContext, players: DemoPlayers): Promise<void> {
  for (const conversation of DEMO_CONVERSATIONS) await loadConversation(context, players, conversation);
}

async function loadConversation(context: ServerContext, players: DemoPlayers, demo: DemoConversation): Promise<void> {
  const maraId = players.getUserId('mara');
  const userIds = demo.otherMembers.map(players.getUserId);
  const { id: conversationId } = await openConversation(context, maraId, {
    userIds,
    isCoachingRequest: demo.isCoachingRequest ?? false,
  });
  if (demo.startsWithLatestMatch) await postLatestMatch(context, conversationId, [maraId, ...userIds]);

  let lastSeq = 0;
  for (const demoMessage of demo.messages) {
    const pastContext = createContextAt(
      context,
      addMilliseconds(context.clock.getNow(), -demoMessage.ageInMinutes * MINUTE_MS),
    );
    const key = { conversationId, messageId: randomUUID() };
    const content = await buildContent(context, demoMessage);
    lastSeq = (await sendMessage(pastContext, players.getUserId(demoMessage.sender), { ...key, content })).seq;
    const acceptedBy = demoMessage.proposal?.acceptedBy;
    if (acceptedBy !== undefined)
      await answerProposal(pastContext, players.getUserId(acceptedBy), { ...key, answer: 'accepted' });
  }

  for (const userId of userIds) await markMessagesRead(context, userId, { conversationId, seq: lastSeq });
  await markMessagesRead(context, maraId, { conversationId, seq: lastSeq - demo.unreadCount });
}

async function buildContent({ db, clock }: ServerContext, { body, proposal }: DemoMessage): Promise<MessageInput> {
  if (proposal === undefined) return { kind: 'text', body };
  const venue = await db.selectFrom('venues').select('id').where('name', '=', VENUE_NAME).executeTakeFirst();
  const { proposalAt } = await db
    .selectNoFrom(
      sql<Date>`date_trunc('day', ${clock.getNow()}::timestamptz, 'Europe/Berlin')
        + make_interval(days => ${proposal.daysAhead}, hours => ${proposal.hour})`.as('proposalAt'),
    )
    .executeTakeFirstOrThrow();
  return { kind: 'proposal', body, proposalAt: proposalAt.toISOString(), venueId: venue?.id, isChallenge: false };
}

/** Posts the card of the latest finished match between exactly these players. */
async function postLatestMatch(context: ServerContext, conversationId: string, userIds: string[]): Promise<void> {
  const match = await context.db
    .selectFrom('matches')
    .select(['id', 'creatorId', 'createdAt'])
    .where('status', '=', 'finished')
    .where(
      sql<boolean>`ARRAY(SELECT user_id FROM match_players WHERE match_id = matches.id ORDER BY user_id) = ${userIds.toSorted()}`,
    )
    .orderBy('createdAt', 'desc')
    .$narrowType<{ creatorId: string }>()
    .executeTakeFirstOrThrow();
  const card = { matchId: match.id, conversationId, senderId: match.creatorId };
  await postMatchCard(createContextAt(context, match.createdAt), card);
}
