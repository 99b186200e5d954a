import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { ORPCError, ValidationError } from '@orpc/server';
import type { ServerContext } from '../context';
import { createValidationError } from '../errors';
import type { RequestContext } from './procedures';
import { apiRouter } from './router';

export function createApiHandler({ logger }: ServerContext): OpenAPIHandler<RequestContext> {
  return new OpenAPIHandler(apiRouter, {
    clientInterceptors: [
      async (call) => {
        const route = call.path.join('.');
        call.context.setRouteName(route);
        try {
          return await call.next();
        } catch (error) {
          const isClientError = error instanceof ORPCError && error.status < 500;
          if (!isClientError) logger.error({ err: describeServerError(error), route }, 'Request failed');
          else if (error.cause instanceof ValidationError) throw createValidationError(error.cause.issues);
          throw error;
        }
      },
    ],
  });
}

/** Replaces an output validation error, which holds the whole response, by the list of invalid fields. */
function describeServerError(error: unknown): unknown {
  return error instanceof Error && error.cause instanceof ValidationError
    ? createValidationError(error.cause.issues)
    : error;
}
