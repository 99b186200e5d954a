import { readServerConfig, type ServerConfig } from '../src/config';
import { closeServerContext, createServerContext } from '../src/context';
import { migrateDatabase } from '../src/database/migrate';
import { exitWithError, stopOnSignal } from '../src/process';
import { startServer } from '../src/server';
import { allowPreviewOrigin } from './allowPreviewOrigin';
import { createEmptyDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from './databases';
import { loadDemoData } from './demo/loadDemoData';
import { createDevAdapters } from './fakes/createDevAdapters';
import { startMailInbox } from './fakes/mailInbox';

const DATABASE_NAME = 'table_tennis_dev';

async function createDemoDatabase(config: ServerConfig): Promise<void> {
  console.log(`Creating database ${DATABASE_NAME} with demo data`);
  await createEmptyDatabase(DATABASE_NAME);
  try {
    await migrateDatabase(config.databaseUrl);
    const context = await createServerContext(config, createDevAdapters(config, console.log));
    await loadDemoData(context);
    // The demo's past events queued notifications, which nobody is waiting for.
    await context.pool.query('SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))');
    await closeServerContext(context);
  } catch (error) {
    await dropDatabase(DATABASE_NAME);
    throw error;
  }
}

async function main(): Promise<void> {
  const databaseUrl = getDatabaseUrl(DATABASE_NAME);
  const inbox = await startMailInbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const config = readServerConfig({
    LOG_LEVEL: 'warn',
    JWT_SECRET: 'a-secret-that-is-used-only-in-development',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Table Tennis Scoring <dev@example.com>',
  });
  if (!(await hasDatabase(DATABASE_NAME))) await createDemoDatabase(config);

  const server = await startServer(config, createDevAdapters(config, console.log), allowPreviewOrigin);
  console.log(`Ready at ${config.publicUrl}`);
  stopOnSignal(server.stop);
}

main().catch(exitWithError);
