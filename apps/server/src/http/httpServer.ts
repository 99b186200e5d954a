import helmet from '@fastify/helmet';
import { LIMITS } from '@table-tennis/contract';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { createApiError } from '../errors';
import { createApiHandler } from './apiHandler';
import { sendErrorResponse, sendNotFoundResponse } from './errorResponses';
import { generateOpenApiDocument } from './openapi';
import { registerPages } from './pages';

const REQUEST_TIMEOUT_MS = 30_000;
const CLOSE_TIMEOUT_MS = 10_000;

declare module 'fastify' {
  interface FastifyRequest {
    procedureName: string | null;
  }
}

export function createHttpServer(
  context: ServerContext,
  configureHttp?: (app: FastifyInstance) => void,
): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    // Fastify's own request log holds the query string, which can hold names and positions.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.config.trustedProxies ?? false,
    frameworkErrors: sendErrorResponse,
  });
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(sendNotFoundResponse);
  acceptOnlyJsonBodies(app);
  recordRequests(app, context);
  configureHttp?.(app);

  void app.register(helmet, {
    // A club may run the server on plain HTTP in its own network.
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        connectSrc: ["'self'", context.config.publicUrl.replace(/^http/, 'ws')],
      },
    },
  });
  void app.register((scope, _options, done) => {
    registerApi(scope, context);
    registerPages(scope, context);
    done();
  });
  return app;
}

/** Lets the requests in flight finish, and drops the connections that are still open after `timeoutMs`. */
export async function closeHttpServer(app: FastifyInstance, timeoutMs = CLOSE_TIMEOUT_MS): Promise<void> {
  // Otherwise the connection of a request in flight would stay open for the whole keep-alive timeout.
  app.server.keepAliveTimeout = 1;
  const timer = setTimeout(() => app.server.closeAllConnections(), timeoutMs);
  await app.close();
  clearTimeout(timer);
}

function acceptOnlyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many HTTP clients send this Content-Type with every request, with or without a body.
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

function recordRequests(app: FastifyInstance, { metrics }: ServerContext): void {
  app.decorateRequest('procedureName', null);
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.procedureName ?? request.routeOptions.url ?? 'unmatched';
    metrics.requestDuration.observe({ route, status: reply.statusCode }, reply.elapsedTime / 1000);
    request.log.info(
      { route, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
      'Request completed',
    );
    done();
  });
}

function registerApi(app: FastifyInstance, context: ServerContext): void {
  app.get('/health', async () => {
    await context.pool.query('SELECT 1').catch(() => {
      throw createApiError('SERVICE_UNAVAILABLE', 'PostgreSQL is unreachable');
    });
    return { status: 'ok' };
  });

  let openApiDocument: Promise<unknown> | undefined;
  app.get('/v1/openapi.json', () => (openApiDocument ??= generateOpenApiDocument(context.config.publicUrl)));

  const apiHandler = createApiHandler(context);
  app.route({
    method: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    url: '/v1/*',
    async handler(request, reply) {
      void reply.header('cache-control', 'no-store');
      const { matched } = await apiHandler.handle(request, reply, {
        context: {
          server: context,
          ipAddress: request.ip,
          bearerToken: /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1],
          acceptLanguage: request.headers['accept-language'],
          setRouteName: (routeName) => (request.procedureName = routeName),
        },
      });
      if (!matched) sendNotFoundResponse(request, reply);
      return reply;
    },
  });
}
