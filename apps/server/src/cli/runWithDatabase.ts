import { pino } from 'pino';
import * as v from 'valibot';
import { parseEnvironment } from '../config';
import { createDatabase, createPool, type Database } from '../database/connection';
import { migrateDatabase } from '../database/migrate';

const EnvironmentSchema = v.object({ DATABASE_URL: v.string() });

/** Applies pending migrations to the database of DATABASE_URL, runs `command` on it, and disconnects. */
export async function runWithDatabase<Result>(command: (db: Database) => Promise<Result>): Promise<Result> {
  const databaseUrl = parseEnvironment(EnvironmentSchema, process.env).DATABASE_URL;
  await migrateDatabase(databaseUrl);
  const pool = createPool({ databaseUrl, databasePoolSize: 1 }, pino());
  try {
    return await command(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
