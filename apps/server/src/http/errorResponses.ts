import { ORPCError } from '@orpc/server';
import { LIMITS } from '@table-tennis/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { createApiError, type ApiError } from '../errors';

/** Sends an error that occurred outside a procedure in the API's error format. */
export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = error instanceof ORPCError ? error : convertFastifyError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.status(apiError.status).send(apiError.toJSON());
}

export function sendNotFoundResponse(request: FastifyRequest, reply: FastifyReply): void {
  void reply
    .status(404)
    .send(createApiError('NOT_FOUND', `No ${request.method} route matches the request path`).toJSON());
}

function convertFastifyError({ statusCode = 500, message }: FastifyError): ApiError {
  if (statusCode === 413)
    return createApiError('PAYLOAD_TOO_LARGE', `The request body exceeds ${LIMITS.requestBodyBytes} bytes`);
  if (statusCode === 415) return createApiError('UNSUPPORTED_MEDIA_TYPE', 'Content-Type must be application/json');
  if (statusCode < 500) return createApiError('BAD_REQUEST', message);
  return createApiError('INTERNAL_SERVER_ERROR', 'Internal server error');
}
