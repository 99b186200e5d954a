import { randomUUID } from 'node:crypto';
import type { Database } from '../src/database/connection';
import { generateScreenToken, hashScreenToken } from '../src/features/auth/screenTokens';

/** Inserts a club without members, one table and its touch screen. It bypasses the API, for runs that need thousands. */
export async function insertTableWithScreen(db: Database, code: string) {
  const [clubId, tableId] = [randomUUID(), randomUUID()];
  const screenToken = generateScreenToken();
  const createdAt = new Date();
  await db
    .insertInto('clubs')
    .values({
      id: clubId,
      name: 'Club',
      city: 'Munich',
      regionCode: 'DE-BY',
      latitude: 48,
      longitude: 11,
      language: 'en',
      createdAt,
    })
    .execute();
  await db
    .insertInto('clubTables')
    .values({ id: tableId, clubId, label: 'Table 1', code, isTouchScoringEnabled: true, createdAt })
    .execute();
  await db
    .insertInto('screens')
    .values({ clubId, tableId, tokenHash: hashScreenToken(screenToken), pairedAt: createdAt })
    .execute();
  return { clubId, tableId, screenToken };
}
