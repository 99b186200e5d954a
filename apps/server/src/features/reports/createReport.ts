import type { ReportInput } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createApiError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';

export const REPORT_LIMIT: RateLimit = { name: 'reports', maxCount: 20, windowSeconds: 3_600 };

/** Creates a moderation record, unless the same report is still open. */
export async function createReport(context: ServerContext, reporterId: string, input: ReportInput): Promise<void> {
  await context.rateLimiter.consume(REPORT_LIMIT, reporterId);
  if ((await findReportableSubject(context.db, reporterId, input)) === undefined)
    throw createApiError(
      'NOT_FOUND',
      `subjectId ${input.subjectId} is not a ${input.subject} that the caller can report`,
    );

  await context.db
    .insertInto('moderationRecords')
    .values({ ...input, reporterId, createdAt: context.clock.getNow() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Ignores blocks, so that nobody avoids a report by blocking the reporter. */
function findReportableSubject(
  db: Database,
  reporterId: string,
  { subject, subjectId }: ReportInput,
): Promise<{ id: string } | undefined> {
  switch (subject) {
    case 'user':
      return db
        .selectFrom('players')
        .select('id')
        .where('id', '=', subjectId)
        .where('id', '<>', reporterId)
        .executeTakeFirst();
    case 'message':
      return db
        .selectFrom('messages')
        .innerJoin('conversationMembers', 'conversationMembers.conversationId', 'messages.conversationId')
        .select('messages.id')
        .where('messages.id', '=', subjectId)
        .where('conversationMembers.userId', '=', reporterId)
        .where('messages.senderId', 'is distinct from', reporterId)
        .executeTakeFirst();
    case 'club':
      return db.selectFrom('clubs').select('id').where('id', '=', subjectId).executeTakeFirst();
    case 'venue':
      return db
        .selectFrom('venues')
        .select('id')
        .where('id', '=', subjectId)
        .where('removedAt', 'is', null)
        .executeTakeFirst();
    case 'match':
      return db
        .selectFrom('matches')
        .innerJoin('matchParticipants', 'matchParticipants.matchId', 'matches.id')
        .select('matches.id')
        .where('matches.id', '=', subjectId)
        .where('matchParticipants.userId', '=', reporterId)
        .where('matches.status', '=', 'abandoned')
        .executeTakeFirst();
  }
}
