import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { ModerationRecords } from '../../database/schema.generated';
import { ACTIONS_BY_SUBJECT } from './resolveRecord';
import { findSubjectDetails } from './subjects';

const PAGE_SIZE = 25;
const LABEL_WIDTH = 16;

/** One page of open records as text for a terminal. */
export async function describeOpenRecords(db: Database, afterRecordId: number): Promise<string> {
  const records = await db
    .selectFrom('moderationRecords')
    .selectAll()
    .where('resolvedAt', 'is', null)
    .where('id', '>', afterRecordId)
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  if (records.length === 0) return 'No open records';

  const pageRecords = records.slice(0, PAGE_SIZE);
  const paragraphs: string[] = [];
  for (const record of pageRecords) paragraphs.push(await describeRecord(db, record));
  if (records.length > PAGE_SIZE) paragraphs.push(`Next page: npm run moderate -- list ${pageRecords.at(-1)?.id}`);
  return paragraphs.join('\n\n');
}

async function describeRecord(db: Database, record: Selectable<ModerationRecords>): Promise<string> {
  const subjectDetails = await findSubjectDetails(db, record);
  const fields = {
    reporter: await findPlayer(db, record.reporterId),
    reason: record.reason,
    details: record.details,
    responsible: await findPlayer(db, subjectDetails?.responsibleUserId ?? null),
    ...(subjectDetails?.content ?? { isDeleted: true }),
  };

  const lines = [`#${record.id} ${record.subject} ${record.subjectId} ${record.createdAt.toISOString()}`];
  for (const [label, value] of Object.entries(fields)) {
    // As JSON, a user's text cannot start a line of its own or send an escape sequence to the terminal.
    if (value !== null && value !== '') lines.push(formatLine(label, JSON.stringify(value)));
  }
  lines.push(formatLine('actions', ACTIONS_BY_SUBJECT[record.subject].join(', ')));
  return lines.join('\n');
}

function formatLine(label: string, text: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${text}`;
}

async function findPlayer(db: Database, userId: string | null): Promise<{ name: string; id: string } | null> {
  if (userId === null) return null;
  const player = await db
    .selectFrom('players')
    .select(['displayName as name', 'id'])
    .where('id', '=', userId)
    .executeTakeFirst();
  return player ?? null;
}
