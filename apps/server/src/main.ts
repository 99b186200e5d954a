import { createProductionAdapters } from './adapters/createProductionAdapters';
import { readServerConfig } from './config';
import { exitWithError, stopOnSignal } from './process';
import { startServer } from './server';

async function main(): Promise<void> {
  const config = readServerConfig(process.env);
  const server = await startServer(config, createProductionAdapters(config, process.env));
  stopOnSignal(server.stop);
}

main().catch(exitWithError);
