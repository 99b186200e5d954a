import { FREE_MATCHES_PER_MONTH, LIMITS, type AppendEventsInput, type Channel } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { createApiError, createNotFoundError } from '../../errors';
import { publishMatchUpdate } from './publishMatchUpdate';

type AppendRow = {
  result:
    | 'appended'
    | 'duplicate'
    | 'notFound'
    | 'matchEnded'
    | 'unknownAfterSeq'
    | 'seqMismatch'
    | 'notScorer'
    | 'tooManyEvents';
  previous_seq: number;
  new_seq: number;
  has_match_changed: boolean;
  occupied_table_id: string | null;
};

/** Serves both the HTTP route and the socket message. It resolves after the commit. */
export async function appendMatchEvents(
  context: ServerContext,
  callerId: string,
  input: AppendEventsInput,
): Promise<{ lastSeq: number }> {
  // Every point runs this query, so it is a prepared statement.
  const { rows } = await context.pool.query<AppendRow>({
    name: 'append_match_events',
    text: 'SELECT * FROM append_match_events($1, $2, $3, $4, $5, $6, $7)',
    values: [
      input.matchId,
      callerId,
      input.expectedSeq,
      JSON.stringify(input.events),
      context.clock.getNow().toISOString(),
      LIMITS.eventsPerMatch,
      FREE_MATCHES_PER_MONTH,
    ],
  });
  const row = rows[0];
  if (row === undefined) throw new Error(`append_match_events returned no row for matchId ${input.matchId}`);

  assertAppendWasAccepted(row, input);
  if (row.result === 'appended') await publishAppend(context, row, input);
  return { lastSeq: row.new_seq };
}

function assertAppendWasAccepted(
  { result, new_seq: lastSeq }: AppendRow,
  { matchId, expectedSeq }: AppendEventsInput,
): void {
  switch (result) {
    case 'appended':
    case 'duplicate':
      return;
    case 'notFound':
      throw createNotFoundError('matchId', matchId);
    case 'matchEnded':
      throw createApiError('MATCH_ENDED', `matchId ${matchId} has ended at lastSeq ${lastSeq}`, { lastSeq });
    case 'unknownAfterSeq':
      throw createApiError(
        'SEQ_CONFLICT',
        `The takeover's afterSeq exceeds lastSeq ${lastSeq} for matchId ${matchId}`,
        { lastSeq },
      );
    case 'seqMismatch':
      throw createSeqConflictError(matchId, expectedSeq, lastSeq);
    case 'notScorer':
      throw createApiError(
        'SEQ_CONFLICT',
        `Another caller is scoring matchId ${matchId}; start the batch with a takeover`,
        { lastSeq },
      );
    case 'tooManyEvents':
      throw createApiError('LIMIT_EXCEEDED', `matchId ${matchId} would exceed ${LIMITS.eventsPerMatch} events`);
  }
}

export function createSeqConflictError(matchId: string, expectedSeq: number, lastSeq: number): Error {
  return createApiError(
    'SEQ_CONFLICT',
    `expectedSeq ${expectedSeq} does not match lastSeq ${lastSeq} for matchId ${matchId}`,
    { lastSeq },
  );
}

async function publishAppend(
  context: ServerContext,
  row: AppendRow,
  { matchId, events }: AppendEventsInput,
): Promise<void> {
  const appendedCount = row.new_seq - row.previous_seq;
  context.metrics.appendedEvents.inc(appendedCount);

  const canSendEvents = appendedCount === events.length && appendedCount <= LIMITS.eventsPerSocketFrame;
  if (canSendEvents) {
    const channels: Channel[] = [`match:${matchId}`];
    if (row.occupied_table_id !== null) channels.push(`table:${row.occupied_table_id}`);
    context.realtime.publish(channels, { type: 'matchEvents', matchId, afterSeq: row.previous_seq, events });
  }
  if (!canSendEvents || row.has_match_changed) await publishMatchUpdate(context, matchId);
}
