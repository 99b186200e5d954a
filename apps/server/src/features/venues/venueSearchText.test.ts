import { getSearchWords } from '@table-tennis/contract';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase, dropDatabase } from '../../../dev/databases';
import { MIGRATIONS_DIRECTORY } from '../../paths';

test('search text that the database computed matches a query after migration 1400', async () => {
  const databaseName = `table_tennis_test_venue_search_${process.pid}`;
  const dbClient = new pg.Client({ connectionString: await createEmptyDatabase(databaseName) });
  onTestFinished(() => dbClient.end().then(() => dropDatabase(databaseName)));
  await dbClient.connect();
  const options = { dbClient, dir: MIGRATIONS_DIRECTORY, migrationsTable: 'schema_migrations', log: () => undefined };
  const migrateUpTo = (count: number) => runSchemaMigrations({ ...options, direction: 'up', timestamp: true, count });
  const names = ['Jardin d’Éole', 'Łódź', 'Œuvre St.-Ægidius', 'MÜNCHEN', 'Теннисный стол', 'ピンポン', 'ปิงปอง'];
  await migrateUpTo(610);
  await dbClient.query('INSERT INTO venues (name, latitude, longitude) SELECT unnest($1::text[]), 1, 1', [names]);

  await migrateUpTo(1400);

  const { rows } = await dbClient.query('SELECT search_text FROM venues WHERE latitude = 1');
  expect(rows.map((row) => row.search_text).sort()).toEqual(names.map((name) => getSearchWords(name).join(' ')).sort());
});
