import type { UpcomingProposal } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { addMilliseconds, HOUR_MS } from '../../time';
import { selectConversations } from './conversationQueries';
import { convertToMessages, selectVisibleMessages } from './messageQueries';

const MAX_PROPOSAL_COUNT = 20;
// Players who arrive late still find the proposal on Home.
const GRACE_PERIOD_MS = HOUR_MS;

/** Lists the accepted proposals of the user's conversations, soonest first. */
export async function listUpcomingProposals(context: ServerContext, userId: string): Promise<UpcomingProposal[]> {
  const { db, clock } = context;
  const rows = await selectVisibleMessages(db, userId)
    .where(
      'conversationId',
      '=',
      sql<string>`ANY(ARRAY(SELECT conversation_id FROM conversation_members WHERE user_id = ${userId}))`,
    )
    .where('kind', '=', 'proposal')
    .where('proposalState', '=', 'accepted')
    .where('isRemoved', '=', false)
    .where('proposalAt', '>', addMilliseconds(clock.getNow(), -GRACE_PERIOD_MS))
    .orderBy('proposalAt')
    .orderBy('id')
    .limit(MAX_PROPOSAL_COUNT)
    .execute();
  const conversationIds = rows.map((row) => row.conversationId);
  const conversationsById = await selectConversations(db, conversationIds, userId);

  const proposals: UpcomingProposal[] = [];
  for (const { id, conversationId, content } of await convertToMessages(context, rows, userId)) {
    const conversation = conversationsById.get(conversationId);
    const hasOpponent = conversation !== undefined && conversation.otherMembers.length > 0;
    if (hasOpponent && content.kind === 'proposal') proposals.push({ messageId: id, proposal: content, conversation });
  }
  return proposals;
}
