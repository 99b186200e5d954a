import { PROVIDER_NAMES } from '@table-tennis/contract';
import { findAcceptedLanguage } from '../../http/acceptLanguage';
import { publicProcedure, userProcedure } from '../../http/procedures';
import { sendSignInCode, signInWithEmailCode } from './emailSignIn';
import { signInWithProvider } from './providerSignIn';
import { renewSession, revokeSession } from './sessions';

export const authRoutes = {
  listProviders: publicProcedure.auth.listProviders.handler(({ context }) => ({
    providers: PROVIDER_NAMES.filter((name) => context.server.identityProviders[name] !== null),
  })),
  sendEmailCode: publicProcedure.auth.sendEmailCode.handler(async ({ context, input }) => {
    const language = input.language ?? findAcceptedLanguage(context.acceptLanguage);
    await sendSignInCode(context.server, { email: input.email, language, ipAddress: context.ipAddress });
    return {};
  }),
  createSession: publicProcedure.auth.createSession.handler(({ context, input }) => {
    const { server, ipAddress, acceptLanguage } = context;
    if (input.provider === 'email')
      return signInWithEmailCode(server, { email: input.email, code: input.code, ipAddress });
    const language = findAcceptedLanguage(acceptLanguage) ?? 'en';
    return signInWithProvider(server, { credentials: input, language, ipAddress });
  }),
  renewSession: userProcedure.auth.renewSession.handler(async ({ context }) => ({
    token: await renewSession(context.server, context.sessionId),
  })),
  deleteSession: userProcedure.auth.deleteSession.handler(async ({ context }) => {
    await revokeSession(context.server, context.sessionId);
    return {};
  }),
};
