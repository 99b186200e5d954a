import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

export type Metrics = {
  registry: Registry;
  requestDuration: Histogram<'route' | 'status'>;
  appendedEvents: Counter;
  openSockets: Gauge;
  droppedSlowSockets: Counter;
};

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['route', 'status'],
      registers,
    }),
    appendedEvents: new Counter({ name: 'match_events_appended_total', help: 'Match events stored', registers }),
    openSockets: new Gauge({ name: 'sockets_open', help: 'Open WebSocket connections', registers }),
    droppedSlowSockets: new Counter({
      name: 'sockets_dropped_slow_total',
      help: 'Sockets closed because their send buffer was full',
      registers,
    }),
  };
}

/** Serves Prometheus metrics on a port of their own, so that the public port never exposes them. */
export async function startMetricsServer({ registry }: Metrics, host: string, port: number): Promise<FastifyInstance> {
  collectDefaultMetrics({ register: registry });
  const app = fastify();
  app.get('/metrics', async (_request, reply) => reply.type(registry.contentType).send(await registry.metrics()));
  await app.listen({ host, port });
  return app;
}
