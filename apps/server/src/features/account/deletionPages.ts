import { ORPCError } from '@orpc/server';
import { EmailCodeSchema, EmailSchema, type ErrorCode } from '@table-tennis/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { consumeEmailCode } from '../auth/emailCodes';
import { requestEmailCode } from '../auth/requestEmailCode';
import { getPageLanguage } from './accountPage';
import { deleteAccount } from './deleteAccount';
import { sendCodeForm, sendDeletionResult, sendEmailForm } from './deletionForms';

const FormSchema = v.object({ email: v.optional(v.string(), ''), code: v.optional(v.string()) });

/** Deletes an account without the app, as Google Play requires. The mailed code is the only credential. */
export function registerDeletionPages(app: FastifyInstance, context: ServerContext): void {
  app.get('/delete-account', (_request, reply) => sendEmailForm(reply));

  app.post('/delete-account', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const form = v.parse(v.fallback(FormSchema, { email: '' }), request.body);
    const email = v.safeParse(EmailSchema, form.email);
    if (!email.success) return sendEmailForm(reply.status(400), form.email, 'invalidEmail');

    if (form.code === undefined) return handleEmailForm(context, reply, email.output);
    const code = v.safeParse(EmailCodeSchema, form.code);
    if (!code.success) return sendCodeForm(reply.status(400), email.output, 'invalidCode');
    return handleCodeForm(context, reply, email.output, code.output);
  });
}

async function handleEmailForm(context: ServerContext, reply: FastifyReply, email: string): Promise<FastifyReply> {
  const language = getPageLanguage(reply.request);
  try {
    await requestEmailCode(context, { email, purpose: 'accountDeletion', language, ipAddress: reply.request.ip });
  } catch (error) {
    if (hasErrorCode(error, 'TOO_MANY_REQUESTS')) return sendCodeForm(reply.status(429), email, 'tooManyAttempts');
    throw error;
  }
  return sendCodeForm(reply, email);
}

async function handleCodeForm(
  context: ServerContext,
  reply: FastifyReply,
  email: string,
  code: string,
): Promise<FastifyReply> {
  try {
    await consumeEmailCode(context, { email, code, purpose: 'accountDeletion', ipAddress: reply.request.ip });
  } catch (error) {
    if (hasErrorCode(error, 'INVALID_CODE')) return sendCodeForm(reply.status(422), email, 'invalidCode');
    if (hasErrorCode(error, 'TOO_MANY_REQUESTS')) return sendCodeForm(reply.status(429), email, 'tooManyAttempts');
    throw error;
  }

  const user = await context.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (user === undefined) return sendDeletionResult(reply, 'notFound');
  await deleteAccount(context, user.id);
  return sendDeletionResult(reply, 'deleted');
}

function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ORPCError && error.code === code;
}
