import type { Session } from '@table-tennis/contract';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createApiError } from '../../errors';
import { addMilliseconds, DAY_MS } from '../../time';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const SIGNING_ALGORITHM = 'HS256';

export async function createSession(context: ServerContext, userId: string): Promise<Session> {
  const player = await context.db
    .selectFrom('players')
    .select(['displayName', 'suspendedAt'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (player?.suspendedAt) throw createApiError('ACCOUNT_SUSPENDED', `userId ${userId} is suspended`);

  const createdAt = context.clock.getNow();
  const expiresAt = addMilliseconds(createdAt, SESSION_LIFETIME_MS);
  const session = await context.db
    .insertInto('sessions')
    .values({ userId, createdAt, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    token: await signSessionToken(context, session.id, expiresAt),
    userId,
    displayName: player?.displayName ?? null,
  };
}

/** Returns a token with a new expiry. Earlier tokens stay valid until theirs, so a lost response does no harm. */
export async function renewSession(context: ServerContext, sessionId: string): Promise<string> {
  const expiresAt = addMilliseconds(context.clock.getNow(), SESSION_LIFETIME_MS);
  await context.db.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
  return signSessionToken(context, sessionId, expiresAt);
}

export async function revokeSession({ db, realtime }: ServerContext, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  realtime.revokeCredentials([sessionId]);
}

/** Returns the session ids, which the caller passes to `realtime.revokeCredentials` after the commit. */
export async function deleteUserSessions(transaction: Database, userId: string): Promise<string[]> {
  const sessions = await transaction.deleteFrom('sessions').where('userId', '=', userId).returning('id').execute();
  return sessions.map((session) => session.id);
}

/** Returns the session id of a token with a valid signature and expiry. The session may have been revoked. */
export async function verifySessionToken({ keys, clock }: ServerContext, token: string): Promise<string | null> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, keys.sessionSigningKey, {
      algorithms: [SIGNING_ALGORITHM],
      requiredClaims: ['sid', 'exp'],
      currentDate: clock.getNow(),
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

function signSessionToken({ keys }: ServerContext, sessionId: string, expiresAt: Date): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: SIGNING_ALGORITHM })
    .setExpirationTime(expiresAt)
    .sign(keys.sessionSigningKey);
}
