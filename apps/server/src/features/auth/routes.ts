import { findAcceptedLanguage } from '../../http/acceptLanguage';
import { publicProcedure, userProcedure } from '../../http/procedures';
import { sendSignInCode, signInWithEmailCode } from './emailSignIn';
import { renewSession, revokeSession } from './sessions';

export const authRoutes = {
  sendEmailCode: publicProcedure.auth.sendEmailCode.handler(async ({ context, input }) => {
    const language = input.language ?? findAcceptedLanguage(context.acceptLanguage);
    await sendSignInCode(context.server, { email: input.email, language, ipAddress: context.ipAddress });
    return {};
  }),
  createSession: publicProcedure.auth.createSession.handler(({ context, input }) =>
    signInWithEmailCode(context.server, { email: input.email, code: input.code, ipAddress: context.ipAddress }),
  ),
  renewSession: userProcedure.auth.renewSession.handler(async ({ context }) => ({
    token: await renewSession(context.server, context.sessionId),
  })),
  deleteSession: userProcedure.auth.deleteSession.handler(async ({ context }) => {
    await revokeSession(context.server, context.sessionId);
    return {};
  }),
};
