import type { TestProject } from 'vitest/node';
import { createEmptyDatabase, dropDatabase } from '../dev/databases';
import { migrateDatabase } from '../src/database/migrate';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Vitest's global setup: migrates the database that each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseName = `table_tennis_test_template_${process.pid}`;
  await dropDatabase(templateDatabaseName);
  await migrateDatabase(await createEmptyDatabase(templateDatabaseName));
  project.provide('templateDatabaseName', templateDatabaseName);
  return () => dropDatabase(templateDatabaseName);
}
