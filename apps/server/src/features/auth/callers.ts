import type { ServerContext } from '../../context';
import { hashScreenToken, isScreenToken } from './screenTokens';
import { verifySessionToken } from './sessions';

/** `id` is the user's id and `credentialId` the session's. */
export type UserCaller = { kind: 'user'; id: string; credentialId: string; hasProfile: boolean };

/** `id` and `credentialId` are both the screen's id. `tableId` is null for a hall view. */
export type ScreenCaller = { kind: 'screen'; id: string; credentialId: string; clubId: string; tableId: string | null };

export type Caller = UserCaller | ScreenCaller;

export function findCaller(context: ServerContext, token: string): Promise<Caller | null> {
  return isScreenToken(token) ? findScreenCaller(context, token) : findUserCaller(context, token);
}

async function findUserCaller(context: ServerContext, token: string): Promise<UserCaller | null> {
  const sessionId = await verifySessionToken(context, token);
  if (sessionId === null) return null;

  // Every request runs this query, so it is a prepared statement.
  const { rows } = await context.pool.query<{ id: string; hasProfile: boolean }>({
    name: 'find_session_user',
    text: `SELECT sessions.user_id AS id, players.id IS NOT NULL AS "hasProfile"
           FROM sessions LEFT JOIN players ON players.id = sessions.user_id
           WHERE sessions.id = $1 AND players.suspended_at IS NULL`,
    values: [sessionId],
  });
  const user = rows[0];
  return user === undefined ? null : { kind: 'user', credentialId: sessionId, ...user };
}

async function findScreenCaller({ db }: ServerContext, token: string): Promise<ScreenCaller | null> {
  const screen = await db
    .selectFrom('screens')
    .select(['id', 'clubId', 'tableId'])
    .where('tokenHash', '=', hashScreenToken(token))
    .executeTakeFirst();
  return screen === undefined ? null : { kind: 'screen', credentialId: screen.id, ...screen };
}

export async function selectValidCredentialIds(
  { db, clock }: ServerContext,
  credentialIds: string[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', 'in', credentialIds)
    .where('expiresAt', '>', clock.getNow())
    .unionAll(db.selectFrom('screens').select('id').where('id', 'in', credentialIds))
    .execute();
  return new Set(rows.map((row) => row.id));
}
