import { LIMITS } from '@table-tennis/contract';
import { sql, type RawBuilder } from 'kysely';

/** The extra row shows that another page follows. */
export const PAGE_QUERY_LIMIT = LIMITS.pageSize + 1;

/** `rows` is the result of a query with PAGE_QUERY_LIMIT. */
export function createPage<Row, Cursor>(
  rows: Row[],
  getCursor: (lastRow: Row) => Cursor,
): { pageRows: Row[]; nextCursor: Cursor | null } {
  const pageRows = rows.slice(0, LIMITS.pageSize);
  const lastRow = pageRows.at(-1);
  const hasNextPage = rows.length > pageRows.length && lastRow !== undefined;
  return { pageRows, nextCursor: hasNextPage ? getCursor(lastRow) : null };
}

export function formatTimeCursor(time: Date, id: string): string {
  return `${time.getTime()}_${id}`;
}

/** The SQL row `(time, id)` of a cursor from `formatTimeCursor`. */
export function buildTimeCursorRow(cursor: string): RawBuilder<unknown> {
  const [timeMs, id] = cursor.split('_');
  return sql`(${new Date(Number(timeMs))}, ${id})`;
}
