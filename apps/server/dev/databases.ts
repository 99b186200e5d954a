import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const ENV_FILE_URL = new URL('../../../.env', import.meta.url);
// Where Debian's and Homebrew's PostgreSQL put their Unix sockets.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const HOMEBREW_SOCKET_DIRECTORY = '/tmp';

/** Returns the URL of the PostgreSQL server on which development, tests and benchmarks create their databases. */
export function getAdminDatabaseUrl(): string {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const socketDirectory = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : HOMEBREW_SOCKET_DIRECTORY;
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/postgres?host=${socketDirectory}`;
}

export function getDatabaseUrl(databaseName: string): string {
  // The URL class rejects the form without a host, postgresql://user@/name, which PostgreSQL allows.
  return getAdminDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rows } = await runAdminQuery('SELECT 1 FROM pg_database WHERE datname = $1', [databaseName]);
  return rows.length > 0;
}

/** Returns the URL of the new database. */
export async function createEmptyDatabase(databaseName: string): Promise<string> {
  await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
  return getDatabaseUrl(databaseName);
}

/** Returns the URL of the new database. */
export async function cloneDatabase(templateName: string, databaseName: string): Promise<string> {
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
  return getDatabaseUrl(databaseName);
}

export async function disconnectDatabaseClients(databaseName: string): Promise<void> {
  await runAdminQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  // WITH (FORCE) fails for a role that is not a superuser while autovacuum is connected.
  await disconnectDatabaseClients(databaseName);
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

export async function runAdminQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getAdminDatabaseUrl() });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(describeAdminError(error, client), { cause: error });
  } finally {
    await client.end();
  }
}

function describeAdminError(error: unknown, { host, port, user = '' }: pg.Client): string {
  if (!(error instanceof pg.DatabaseError)) {
    return `Cannot connect to PostgreSQL at ${host}, port ${port} (${String(error)}). Start it, or set DATABASE_URL in .env.`;
  }
  switch (error.code) {
    case '28000':
      return `PostgreSQL: ${error.message}. Create the role with: sudo -u postgres createuser --createdb ${user}`;
    case '42501':
      return `PostgreSQL: ${error.message}. Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
    default:
      return `PostgreSQL: ${error.message}. Check DATABASE_URL in the environment or in .env.`;
  }
}
