import { Logger, runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';

function discardLogMessage(): void {
  // A failed migration throws; the libraries' progress messages are not needed.
}

/** Applies pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dbClient = new pg.Client({ connectionString: databaseUrl });
  try {
    await dbClient.connect();
  } catch (error) {
    throw new Error(`Cannot connect to the PostgreSQL server of DATABASE_URL: ${String(error)}`, { cause: error });
  }

  try {
    await runSchemaMigrations({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: discardLogMessage,
    });
  } finally {
    await dbClient.end();
  }
  await runJobQueueMigrations({ connectionString: databaseUrl, logger: new Logger(() => discardLogMessage) });
}
