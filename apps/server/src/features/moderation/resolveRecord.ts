import type { ServerContext } from '../../context';
import type { ModerationAction, ModerationSubject } from '../../database/schema.generated';
import { removeMessage } from '../chat/removeMessage';
import { deleteClub } from '../clubs/deleteClub';
import { reinstateDisputedResult, upholdDispute } from '../disputes/moderation';
import { findSubjectDetails, type SubjectKey } from './subjects';
import { suspendUser } from './suspension';

export const ACTIONS_BY_SUBJECT: Record<ModerationSubject, ModerationAction[]> = {
  user: ['dismiss', 'suspend'],
  message: ['dismiss', 'remove', 'suspend'],
  club: ['dismiss', 'remove'],
  venue: ['dismiss', 'remove', 'suspend'],
  match: ['dismiss', 'suspend'],
  dispute: ['reinstate', 'uphold'],
};

/**
 * Applies `action`, then closes the record, so that an interrupted call can be repeated. Any action but
 * 'dismiss' also closes the subject's other open records. Returns the ids of the closed records.
 */
export async function resolveRecord(
  context: ServerContext,
  recordId: number,
  action: ModerationAction,
): Promise<number[]> {
  const record = await context.db
    .selectFrom('moderationRecords')
    .select(['subject', 'subjectId'])
    .where('id', '=', recordId)
    .where('resolvedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new Error(`No open record has id ${recordId}`));
  const allowedActions = ACTIONS_BY_SUBJECT[record.subject];
  if (!allowedActions.includes(action))
    throw new Error(`Action ${action} does not apply to a ${record.subject}; use ${allowedActions.join(', ')}`);

  await applyAction(context, record, action);

  let update = context.db
    .updateTable('moderationRecords')
    .set({ action, resolvedAt: context.clock.getNow() })
    .where('subject', '=', record.subject)
    .where('subjectId', '=', record.subjectId)
    .where('resolvedAt', 'is', null)
    .returning('id');
  if (action === 'dismiss') update = update.where('id', '=', recordId);
  return (await update.execute()).map(({ id }) => id);
}

async function applyAction(context: ServerContext, key: SubjectKey, action: ModerationAction): Promise<void> {
  const subjectDetails = await findSubjectDetails(context.db, key);
  if (action === 'suspend') {
    if (!subjectDetails?.responsibleUserId)
      throw new Error(`No existing user is responsible for ${key.subject} ${key.subjectId}`);
    return suspendUser(context, subjectDetails.responsibleUserId);
  }

  // A deleted subject leaves nothing to change, but its record must still be closed.
  if (subjectDetails === undefined) return;
  switch (action) {
    case 'dismiss':
      return;
    case 'remove':
      return removeSubject(context, key);
    case 'reinstate':
      return reinstateDisputedResult(context, key.subjectId);
    case 'uphold':
      return upholdDispute(context, key.subjectId);
  }
}

async function removeSubject(context: ServerContext, key: SubjectKey): Promise<void> {
  if (key.subject === 'message') return removeMessage(context, key.subjectId);
  if (key.subject === 'club') return deleteClub(context, key.subjectId);
  await context.db
    .updateTable('venues')
    .set({ removedAt: context.clock.getNow() })
    .where('id', '=', key.subjectId)
    .execute();
}
