import type pg from 'pg';
import { pino, type Logger } from 'pino';
import type { ServerAdapters } from './adapters/serverAdapters';
import type { ServerConfig } from './config';
import { createDatabase, createPool, type Database } from './database/connection';
import { createAppendBatcher, type AppendBatcher } from './features/matches/appendBatcher';
import { deriveKeys, type Keys } from './keys';
import { createMetrics, type Metrics } from './metrics';
import { createRateLimiter, type RateLimiter } from './rateLimiter';
import { createRealtimeHub, type RealtimeHub } from './realtime/hub';

/** The dependencies of every service. Command-line tools create one too, without listening on a port. */
export type ServerContext = ServerAdapters & {
  config: ServerConfig;
  db: Database;
  pool: pg.Pool;
  appendBatcher: AppendBatcher;
  keys: Keys;
  logger: Logger;
  metrics: Metrics;
  rateLimiter: RateLimiter;
  realtime: RealtimeHub;
};

export async function createServerContext(config: ServerConfig, adapters: ServerAdapters): Promise<ServerContext> {
  // These fields of PostgreSQL errors quote row values or hold the connection's password.
  const logger = pino({
    level: config.logLevel,
    redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true },
  });
  const pool = createPool(config, logger);
  const keys = await deriveKeys(config.jwtSecret);
  return {
    ...adapters,
    config,
    db: createDatabase(pool),
    pool,
    appendBatcher: createAppendBatcher(pool),
    keys,
    logger,
    metrics: createMetrics(),
    rateLimiter: createRateLimiter(pool, keys, config.requestsPerMinute),
    realtime: createRealtimeHub(pool, logger),
  };
}

export async function closeServerContext(context: ServerContext): Promise<void> {
  await context.realtime.flush();
  await context.pool.end();
}
