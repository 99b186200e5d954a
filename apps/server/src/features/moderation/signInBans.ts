import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { IdentityProvider } from '../../database/schema.generated';
import { createApiError } from '../../errors';
import type { ScheduledJob } from '../../jobs/job';
import { addMilliseconds, DAY_MS } from '../../time';

/** The privacy page states this period. */
export const SIGN_IN_BAN_DURATION_MS = 2 * 365 * DAY_MS;

/** For the provider 'email', `subject` is the address. */
type SignInIdentifier = { provider: IdentityProvider | 'email'; subject: string };

/** Call it before deleting the account, so that the deletion does not end a suspension. */
export async function banSignInIfSuspended(
  context: ServerContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  const suspendedUser = await transaction
    .selectFrom('users')
    .innerJoin('players', 'players.id', 'users.id')
    .select('email')
    .where('users.id', '=', userId)
    .where('suspendedAt', 'is not', null)
    .executeTakeFirst();
  if (suspendedUser === undefined) return;

  const identifiers: SignInIdentifier[] = await transaction
    .selectFrom('identities')
    .select(['provider', 'subject'])
    .where('userId', '=', userId)
    .execute();
  if (suspendedUser.email !== null) identifiers.push({ provider: 'email', subject: suspendedUser.email });

  const ban = { userId, expiresAt: addMilliseconds(context.clock.getNow(), SIGN_IN_BAN_DURATION_MS) };
  for (const identifier of identifiers) {
    await transaction
      .insertInto('signInBans')
      .values({ ...ban, identifierHash: hashIdentifier(context, identifier) })
      .onConflict((conflict) => conflict.column('identifierHash').doUpdateSet(ban))
      .execute();
  }
}

/** Call it only once the user has proved that `identifier` is theirs; otherwise the error would reveal the ban. */
export async function assertSignInIsNotBanned(context: ServerContext, identifier: SignInIdentifier): Promise<void> {
  const ban = await context.db
    .selectFrom('signInBans')
    .select('userId')
    .where('identifierHash', '=', hashIdentifier(context, identifier))
    .executeTakeFirst();
  if (ban !== undefined)
    throw createApiError('ACCOUNT_SUSPENDED', `userId ${ban.userId} was suspended before its deletion`);
}

/** Returns false if the deleted account `userId` has no ban. */
export async function deleteSignInBans(db: Database, userId: string): Promise<boolean> {
  const { numDeletedRows } = await db.deleteFrom('signInBans').where('userId', '=', userId).executeTakeFirst();
  return numDeletedRows > 0;
}

export const deleteExpiredSignInBansJob: ScheduledJob = {
  name: 'deleteExpiredSignInBans',
  schedule: '43 3 * * *',
  async run({ db, clock }) {
    await db.deleteFrom('signInBans').where('expiresAt', '<=', clock.getNow()).execute();
  },
};

function hashIdentifier({ keys }: ServerContext, { provider, subject }: SignInIdentifier): Buffer {
  return keys.computeKeyedHash(`signInBan:${provider}:${subject}`);
}
