import type { Language, Session } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { assertSignInIsNotBanned } from '../moderation/signInBans';
import { consumeEmailCode } from './emailCodes';
import { requestEmailCode } from './requestEmailCode';
import { createSession } from './sessions';

type SignInRequest = { email: string; ipAddress: string };

/** Without `language`, the mail is in the language of the account, or in English if there is none. */
export async function sendSignInCode(
  context: ServerContext,
  request: SignInRequest & { language: Language | null },
): Promise<void> {
  const user = await context.db
    .selectFrom('users')
    .select('language')
    .where('email', '=', request.email)
    .executeTakeFirst();
  await requestEmailCode(context, {
    ...request,
    purpose: 'signIn',
    language: request.language ?? user?.language ?? 'en',
  });
}

export async function signInWithEmailCode(
  context: ServerContext,
  request: SignInRequest & { code: string },
): Promise<Session> {
  const language = await consumeEmailCode(context, { ...request, purpose: 'signIn' });
  await assertSignInIsNotBanned(context, { provider: 'email', subject: request.email });
  return createSession(context, await findOrCreateUserByEmail(context, request.email, language));
}

/** Returns the user's id. The caller must have verified that the user controls `email`. */
export async function findOrCreateUserByEmail(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  email: string,
  language: Language,
): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({ email, language, createdAt: clock.getNow() })
    // DO NOTHING would return no row for an existing user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
