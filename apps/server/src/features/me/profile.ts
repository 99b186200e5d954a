import type { LocaleSettings, ProfileInput } from '@table-tennis/contract';
import { sql } from 'kysely';
import pg from 'pg';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { createApiError } from '../../errors';
import { replaceSearchTerms } from '../players/search';

const INVALID_PARAMETER_VALUE_SQLSTATE = '22023';

export async function saveProfile(
  { db }: ServerContext,
  userId: string,
  { language, timeZone, ...profile }: ProfileInput,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await saveLocaleSettings(transaction, userId, { language, timeZone });
    await transaction
      .insertInto('players')
      .values({ id: userId, ...profile })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(profile))
      .execute();
    await replaceSearchTerms(transaction, userId, profile);
  });
}

export async function saveLocaleSettings(db: Database, userId: string, settings: LocaleSettings): Promise<void> {
  await assertTimeZoneIsKnown(db, settings.timeZone);
  await db.updateTable('users').set(settings).where('id', '=', userId).execute();
}

/** Node formats dates in the time zone and PostgreSQL computes quota months in it, so both must support it. */
async function assertTimeZoneIsKnown(db: Database, timeZone: string): Promise<void> {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    await sql`SELECT now() AT TIME ZONE ${timeZone}`.execute(db);
  } catch (error) {
    const isUnknown =
      error instanceof RangeError ||
      (error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE_SQLSTATE);
    throw isUnknown ? createApiError('BAD_REQUEST', `timeZone: ${timeZone} is not a known IANA time zone`) : error;
  }
}
