import { ORPCError } from '@orpc/server';
import {
  ClientMessageSchema,
  isErrorCode,
  LIMITS,
  type Channel,
  type ClientMessage,
  type ErrorCode,
} from '@table-tennis/contract';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { createApiError, createNotFoundError, createValidationError } from '../errors';
import { findCaller, type Caller } from '../features/auth/callers';
import { appendMatchEvents } from '../features/matches/appendMatchEvents';
import { markScreensConnected } from '../features/screens/presence';
import { canSubscribe } from './channelAccess';
import type { Connection } from './connection';

// A device has one socket. The rest allows for stale ones that the heartbeat has not yet dropped.
export const MAX_SOCKETS_PER_TOKEN = 32;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

const FrameSchema = v.pipe(v.string(), v.parseJson(), ClientMessageSchema);

/** Handles one frame from a client. It never rejects: every failure is reported on the socket. */
export async function handleClientFrame(context: ServerContext, connection: Connection, text: string): Promise<void> {
  const result = v.safeParse(FrameSchema, text, { abortEarly: true });
  if (!result.success) {
    connection.sendMessage({ type: 'error', ...describeError(context, createValidationError(result.issues)) });
    connection.socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Invalid message');
    return;
  }

  const message = result.output;
  try {
    await handleMessage(context, connection, message);
  } catch (error) {
    const description = describeError(context, error);
    if (message.type === 'append') {
      connection.sendMessage({ type: 'appendRejected', requestId: message.requestId, ...description });
    } else if (message.type === 'subscribe' && description.code !== 'INTERNAL_SERVER_ERROR') {
      unsubscribeConnection(context, connection, message.channel);
      connection.sendMessage({ type: 'subscriptionRejected', channel: message.channel, ...description });
    } else {
      connection.socket.close(INTERNAL_ERROR_CLOSE_CODE, description.code);
    }
  }
}

export function unsubscribeConnection({ realtime }: ServerContext, connection: Connection, channel: Channel): void {
  connection.channels.delete(channel);
  realtime.removeSubscriber(channel, connection);
}

async function handleMessage(context: ServerContext, connection: Connection, message: ClientMessage): Promise<void> {
  if (message.type === 'authenticate') return authenticateConnection(context, connection, message.token);

  const { caller } = connection;
  if (caller === null) {
    connection.socket.close(POLICY_VIOLATION_CLOSE_CODE, "Send 'authenticate' and wait for 'authenticated' first");
    return;
  }

  switch (message.type) {
    case 'append': {
      await context.rateLimiter.consumeRequest(caller.id);
      const { lastSeq } = await appendMatchEvents(context, caller.id, message.input);
      return connection.sendMessage({ type: 'appended', requestId: message.requestId, lastSeq });
    }
    case 'subscribe':
      return subscribeConnection(context, connection, caller, message.channel);
    case 'unsubscribe':
      return unsubscribeConnection(context, connection, message.channel);
  }
}

async function authenticateConnection(context: ServerContext, connection: Connection, token: string): Promise<void> {
  if (connection.hasSentToken) {
    connection.socket.close(POLICY_VIOLATION_CLOSE_CODE, "'authenticate' may be sent only once");
    return;
  }
  connection.hasSentToken = true;

  const caller = await findCaller(context, token);
  if (caller === null) {
    connection.closeAsUnauthorized();
    return;
  }
  await context.rateLimiter.consumeRequest(caller.id);
  if (!connection.isOpen) return;

  connection.caller = caller;
  connection.isAwaitingPong = false;
  if (context.realtime.addCredentialSocket(caller.credentialId, connection) > MAX_SOCKETS_PER_TOKEN) {
    connection.socket.close(POLICY_VIOLATION_CLOSE_CODE, `A token may have at most ${MAX_SOCKETS_PER_TOKEN} sockets`);
    return;
  }
  if (caller.kind === 'screen') await markScreensConnected(context, [caller.id]);
  connection.sendMessage({ type: 'authenticated' });
}

async function subscribeConnection(
  context: ServerContext,
  connection: Connection,
  caller: Caller,
  channel: Channel,
): Promise<void> {
  connection.channels.add(channel);
  if (connection.channels.size > LIMITS.subscriptionsPerSocket) {
    throw createApiError('LIMIT_EXCEEDED', `A socket may have at most ${LIMITS.subscriptionsPerSocket} subscriptions`);
  }
  await context.rateLimiter.consumeRequest(caller.id);
  if (!(await canSubscribe(context, caller, channel))) throw createNotFoundError('channel', channel);

  const isStillRequested = connection.isOpen && connection.channels.has(channel);
  if (!isStillRequested) return;
  context.realtime.addSubscriber(channel, connection);
  connection.sendMessage({ type: 'subscribed', channel });
}

function describeError({ logger }: ServerContext, error: unknown): { code: ErrorCode; message: string } {
  if (error instanceof ORPCError && isErrorCode(error.code)) return { code: error.code, message: error.message };
  logger.error({ err: error }, 'Socket message failed');
  return { code: 'INTERNAL_SERVER_ERROR', message: 'Internal server error' };
}
