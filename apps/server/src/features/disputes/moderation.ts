import type { ServerContext } from '../../context';
import { runTransaction } from '../../database/transactions';
import { createApiError } from '../../errors';
import { publishMatchUpdate } from '../matches/publishMatchUpdate';
import { lockMatchResult, setMatchReversed } from './reversal';

/** Rejects the dispute: the result counts. The caller resolves the moderation record. */
export function reinstateDisputedResult(context: ServerContext, matchId: string): Promise<void> {
  return decideDispute(context, matchId, 'rejected');
}

/** Upholds the dispute: the result does not count. The caller resolves the moderation record. */
export function upholdDispute(context: ServerContext, matchId: string): Promise<void> {
  return decideDispute(context, matchId, 'upheld');
}

/** A decision is final. Repeating it changes nothing. */
async function decideDispute(context: ServerContext, matchId: string, decision: 'upheld' | 'rejected'): Promise<void> {
  await runTransaction(context.db, async (transaction) => {
    await lockMatchResult(transaction, matchId);
    const { status } = await transaction
      .selectFrom('disputes')
      .select('status')
      .where('matchId', '=', matchId)
      .executeTakeFirstOrThrow(() => createApiError('NOT_FOUND', `matchId ${matchId} has no dispute`));
    if (status === decision) return;
    if (status !== 'open')
      throw createApiError('REVIEW_CLOSED', `The dispute of matchId ${matchId} is already ${status}`);

    await transaction.updateTable('disputes').set({ status: decision }).where('matchId', '=', matchId).execute();
    await setMatchReversed(transaction, matchId, decision === 'upheld', context.clock.getNow());
  });
  await publishMatchUpdate(context, matchId);
}
