import {
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_LIFETIME_MS,
  type PairingTarget,
  type ScreenCredentials,
} from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { createApiError, createNotFoundError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';
import { addMilliseconds } from '../../time';
import { generateScreenToken, hashScreenToken } from '../auth/screenTokens';
import { requireClubAdmin, runAsClubAdmin } from '../clubs/access';
import { generateTypedCode } from '../tables/codes';
import { publishScreenChange } from './presence';

// All screens of a club share one IP address, and may be paired in quick succession.
const PAIRING_ATTEMPT_LIMIT: RateLimit = { name: 'pairingAttempts', maxCount: 60, windowSeconds: 10 * 60 };

/** Replaces the previous pairing code of `target`. */
export async function createPairingCode(
  context: ServerContext,
  adminId: string,
  target: PairingTarget,
): Promise<string> {
  const { clubId, tableId } = target;
  const pairingCode = generateTypedCode(PAIRING_CODE_LENGTH);
  await runAsClubAdmin(context.db, clubId, adminId, async (transaction) => {
    if (tableId !== null) await requireTableOfClub(transaction, tableId, clubId);
    await transaction
      .deleteFrom('pairingCodes')
      .where('clubId', '=', clubId)
      .where('tableId', 'is not distinct from', tableId)
      .execute();
    await transaction
      .insertInto('pairingCodes')
      .values({
        ...target,
        codeHash: context.keys.computeKeyedHash(pairingCode),
        expiresAt: addMilliseconds(context.clock.getNow(), PAIRING_CODE_LIFETIME_MS),
      })
      .execute();
  });
  return pairingCode;
}

/** Consumes `pairingCode`, and revokes the screen that was paired with the same table or hall view. */
export async function pairScreen(
  context: ServerContext,
  pairingCode: string,
  ipAddress: string,
): Promise<ScreenCredentials> {
  await context.rateLimiter.consume(PAIRING_ATTEMPT_LIMIT, ipAddress);
  const now = context.clock.getNow();
  const screenToken = generateScreenToken();

  const { screen, replacedScreens } = await runTransaction(context.db, async (transaction) => {
    const target = await transaction
      .deleteFrom('pairingCodes')
      .where('codeHash', '=', context.keys.computeKeyedHash(pairingCode))
      .where('expiresAt', '>', now)
      .returning(['clubId', 'tableId'])
      .executeTakeFirst();
    if (target === undefined) throw createApiError('INVALID_CODE', 'pairingCode is unknown, used or expired');

    const deletedScreens = await transaction
      .deleteFrom('screens')
      .where('clubId', '=', target.clubId)
      .where('tableId', 'is not distinct from', target.tableId)
      .returning('id')
      .execute();
    const insertedScreen = await transaction
      .insertInto('screens')
      .values({ ...target, tokenHash: hashScreenToken(screenToken), pairedAt: now })
      .returning(['id', 'clubId', 'tableId'])
      .executeTakeFirstOrThrow();
    return { screen: insertedScreen, replacedScreens: deletedScreens };
  });

  context.realtime.revokeCredentials(replacedScreens.map(({ id }) => id));
  await publishScreenChange(context, screen);
  return { screenId: screen.id, screenToken };
}

export async function unpairScreen(context: ServerContext, adminId: string, screenId: string): Promise<void> {
  const { db } = context;
  const screen = await db
    .selectFrom('screens')
    .select(['clubId', 'tableId'])
    .where('id', '=', screenId)
    .executeTakeFirst();
  if (screen === undefined) throw createNotFoundError('screenId', screenId);
  await requireClubAdmin(db, screen.clubId, adminId);

  await db.deleteFrom('screens').where('id', '=', screenId).execute();
  context.realtime.revokeCredentials([screenId]);
  await publishScreenChange(context, screen);
}

async function requireTableOfClub(db: Database, tableId: string, clubId: string): Promise<void> {
  const table = await db.selectFrom('clubTables').select('clubId').where('id', '=', tableId).executeTakeFirst();
  if (table?.clubId !== clubId) throw createNotFoundError('tableId', tableId);
}
