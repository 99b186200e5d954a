import { generateKeyPairSync } from 'node:crypto';
import { fastify, type FastifyInstance } from 'fastify';
import { afterAll, beforeEach } from 'vitest';

export const APPLICATION_ID = 'com.example.tabletennis';

export function generateTestKeys(type: 'ec' | 'rsa') {
  const keys =
    type === 'ec'
      ? generateKeyPairSync('ec', { namedCurve: 'P-256' })
      : generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    ...keys,
    privatePem: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    publicPem: keys.publicKey.export({ type: 'spki', format: 'pem' }).toString(),
  };
}

/** Serves a vendor's routes on loopback for one test file. After `startOutage`, it answers 503 until the next test. */
export async function startLoopbackServer(registerRoutes: (app: FastifyInstance) => void) {
  let hasOutage = false;
  const app = fastify({ forceCloseConnections: true });
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, body) =>
    Object.fromEntries(new URLSearchParams(body)),
  );
  app.addHook('onRequest', async (_request, reply) => (hasOutage ? reply.status(503).send() : undefined));
  registerRoutes(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  beforeEach(() => void (hasOutage = false));
  afterAll(() => app.close());
  return { url, startOutage: () => void (hasOutage = true) };
}
