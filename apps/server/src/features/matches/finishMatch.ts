import {
  getEndedMatchFields,
  hasMatchEnded,
  isEndingAllowed,
  MatchSetupSchema,
  type FinishMatchInput,
  type Match,
} from '@table-tennis/contract';
import { replayMatch } from '@table-tennis/scoring';
import type { Selectable } from 'kysely';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { Matches } from '../../database/schema.generated';
import { runTransaction } from '../../database/transactions';
import { createApiError, createNotFoundError } from '../../errors';
import type { Caller } from '../auth/callers';
import { scheduleReviewReminders } from '../disputes/reviewReminders';
import { enqueueNotification } from '../notifications/notify';
import { applyMatchRating } from '../ratings/ratings';
import { recordMatchResults } from '../statistics/recordMatchResults';
import { releaseTableOfMatch } from '../tables/occupancy';
import { requireMatchAccess } from './access';
import { createSeqConflictError } from './appendMatchEvents';
import { selectMatchEvents } from './eventQueries';
import { selectMatch } from './matchQueries';
import { publishMatchUpdate } from './publishMatchUpdate';
import { chargeMatchWithoutPoints, refundShortMatch } from './quota';

type MatchRow = Selectable<Matches>;

/** Idempotent: repeating the request that ended the match returns the match and changes nothing. */
export async function finishMatch(
  context: ServerContext,
  caller: Pick<Caller, 'kind' | 'id'>,
  input: FinishMatchInput,
): Promise<Match> {
  const { matchId, expectedSeq } = input;
  const access = await requireMatchAccess(context.db, matchId, caller.id);

  await runTransaction(context.db, async (transaction) => {
    const match = await transaction
      .selectFrom('matches')
      .selectAll()
      .where('id', '=', matchId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (hasMatchEnded(match)) {
      if (isRepeatedRequest(match, input)) return;
      throw createApiError('MATCH_ENDED', `matchId ${matchId} has already ended with another result`, {
        lastSeq: match.lastSeq,
      });
    }
    if (access !== 'write') throw createNotFoundError('matchId', matchId);
    if (match.lastSeq !== expectedSeq) throw createSeqConflictError(matchId, expectedSeq, match.lastSeq);

    await endMatch(transaction, match, input, {
      endedByUserId: caller.kind === 'user' ? caller.id : null,
      endedAt: context.clock.getNow(),
    });
  });

  await publishMatchUpdate(context, matchId);
  return selectMatch(context.db, matchId, caller.id);
}

function isRepeatedRequest(match: MatchRow, { outcome, expectedSeq, retiringSide }: FinishMatchInput): boolean {
  return match.outcome === outcome && match.lastSeq === expectedSeq && match.winningSide !== retiringSide;
}

async function endMatch(
  transaction: Database,
  match: MatchRow,
  input: FinishMatchInput,
  ending: { endedByUserId: string | null; endedAt: Date },
): Promise<void> {
  const setup = v.parse(MatchSetupSchema, match);
  const events = await selectMatchEvents(transaction, match.id);
  const state = replayMatch(setup, events);
  if (!isEndingAllowed(input, state)) {
    const progress = state.winningSide === null ? 'not complete' : 'complete';
    throw createApiError(
      'INVALID_OUTCOME',
      `outcome '${input.outcome}' is not allowed: matchId ${match.id} is ${progress}`,
    );
  }
  const endedFields = getEndedMatchFields(input, state);
  const { winningSide } = endedFields;

  if (winningSide === null) await refundShortMatch(transaction, match, setup, events);
  else if (match.status === 'pending') await chargeMatchWithoutPoints(transaction, match.id, ending.endedAt);

  const { rated } = await transaction
    .updateTable('matches')
    .set({ ...ending, ...endedFields, games: JSON.stringify(endedFields.games) })
    .where('id', '=', match.id)
    .returning('rated')
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('matchParticipants')
    .set({ hasMatchEnded: true })
    .where('matchId', '=', match.id)
    .execute();
  await releaseTableOfMatch(transaction, match.id);

  if (winningSide === null) return;
  if (rated) await applyMatchRating(transaction, match.id, ending.endedAt);
  await recordMatchResults(transaction, { matchId: match.id, setup, state });
  await scheduleReviewReminders(transaction, match.id, ending.endedAt);
  await enqueueNotification(transaction, { kind: 'result', matchId: match.id });
}
