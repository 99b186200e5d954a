import { LIMITS, type AppendEventsInput, type Channel } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { createApiError, createNotFoundError } from '../../errors';
import type { AppendRow } from './appendBatcher';
import { publishMatchUpdate } from './publishMatchUpdate';

/** Serves both the HTTP route and the socket message. It resolves after the commit. */
export async function appendMatchEvents(
  context: ServerContext,
  callerId: string,
  input: AppendEventsInput,
): Promise<{ lastSeq: number }> {
  const row = await context.appendBatcher.storeAppend({ ...input, callerId, receivedAt: context.clock.getNow() });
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
