import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { ServerConfig } from '../config';
import type { DB } from './schema.generated';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool, or a transaction on it. */
export type Database = Kysely<DB>;

export function createPool(config: Pick<ServerConfig, 'databaseUrl' | 'databasePoolSize'>, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without these listeners, a connection that PostgreSQL closes would end the process.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
