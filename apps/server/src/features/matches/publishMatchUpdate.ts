import type { Channel } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { getUserChannels } from '../../realtime/hub';

/** Notifies the match's subscribers, participants, table and conversation to refetch it. */
export async function publishMatchUpdate({ db, realtime }: ServerContext, matchId: string): Promise<void> {
  const match = await db
    .selectFrom('matches')
    .select([
      'tableId',
      'conversationId',
      sql<string[]>`ARRAY(SELECT user_id FROM match_participants WHERE match_id = matches.id)`.as('participantIds'),
    ])
    .where('id', '=', matchId)
    .executeTakeFirstOrThrow();

  const channels: Channel[] = [`match:${matchId}`, ...getUserChannels(match.participantIds)];
  if (match.tableId !== null) channels.push(`table:${match.tableId}`);
  if (match.conversationId !== null) channels.push(`conversation:${match.conversationId}`);
  realtime.publish(channels, { type: 'matchUpdated', matchId });
}
