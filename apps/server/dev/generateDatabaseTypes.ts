import { fileURLToPath } from 'node:url';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, getDialect } from 'kysely-codegen';
import pg from 'pg';
import { migrateDatabase } from '../src/database/migrate';
import { createEmptyDatabase, dropDatabase } from './databases';

const databaseName = `table_tennis_codegen_${process.pid}`;
const databaseUrl = await createEmptyDatabase(databaseName);
const db = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString: databaseUrl }) }) });
try {
  await migrateDatabase(databaseUrl);
  await generate({
    db,
    dialect: getDialect('postgres'),
    camelCase: true,
    includePattern: 'public.!(schema_migrations)',
    outFile: fileURLToPath(new URL('../src/database/schema.generated.ts', import.meta.url)),
    customImports: { MatchEvent: '@table-tennis/scoring', Score: '@table-tennis/scoring' },
    overrides: {
      columns: {
        'match_events.event': 'ColumnType<MatchEvent, string, never>',
        'matches.games': 'ColumnType<Score[] | null, string | null, string>',
      },
    },
  });
} finally {
  await db.destroy();
  await dropDatabase(databaseName);
}
