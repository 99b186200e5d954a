import { implement } from '@orpc/server';
import { apiContract } from '@table-tennis/contract';
import type { ServerContext } from '../context';
import { createApiError } from '../errors';
import { findCaller, type Caller, type UserCaller } from '../features/auth/callers';

export type RequestContext = {
  server: ServerContext;
  ipAddress: string;
  bearerToken: string | undefined;
  acceptLanguage: string | undefined;
  /** Reports the matched procedure, for logs and metrics. */
  setRouteName: (routeName: string) => void;
};

export const api = implement(apiContract).$context<RequestContext>();

/** Needs no token. */
export const publicProcedure = api.use(async ({ context, next }) => {
  await context.server.rateLimiter.consumeRequest(context.ipAddress);
  return next();
});

/** Needs a session or a screen token. */
export const callerProcedure = api.use(async ({ context, next }) =>
  next({ context: { caller: await requireCaller(context) } }),
);

/** Needs a session, which may belong to a user without a profile. */
export const userProcedure = api.use(async ({ context, next }) => {
  const user = await requireUser(context);
  return next({ context: { userId: user.id, sessionId: user.credentialId } });
});

/** Needs the session of a user with a profile. Most routes use this one. */
export const playerProcedure = api.use(async ({ context, next }) => {
  const user = await requireUser(context);
  if (!user.hasProfile)
    throw createApiError('PROFILE_REQUIRED', `userId ${user.id} has no profile; call PUT /v1/me first`);
  return next({ context: { userId: user.id, sessionId: user.credentialId } });
});

async function requireCaller({ server, bearerToken, ipAddress }: RequestContext): Promise<Caller> {
  const caller = bearerToken === undefined ? null : await findCaller(server, bearerToken);
  await server.rateLimiter.consumeRequest(caller?.id ?? ipAddress);
  if (caller === null) throw createApiError('UNAUTHORIZED', 'The bearer token is missing, invalid, expired or revoked');
  return caller;
}

async function requireUser(context: RequestContext): Promise<UserCaller> {
  const caller = await requireCaller(context);
  if (caller.kind !== 'user')
    throw createApiError('UNAUTHORIZED', 'This route needs a session token, not a screen token');
  return caller;
}
