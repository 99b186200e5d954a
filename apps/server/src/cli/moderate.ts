import { createProductionAdapters } from '../adapters/createProductionAdapters';
import { readServerConfig } from '../config';
import { closeServerContext, createServerContext } from '../context';
import { parseModerationCommand, runModerationCommand, USAGE } from '../features/moderation/commands';
import { exitWithError } from '../process';

async function main(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  const command = parseModerationCommand(args);
  const config = readServerConfig(process.env);
  const context = await createServerContext(config, createProductionAdapters(config, process.env));
  try {
    console.log(await runModerationCommand(context, command));
  } finally {
    await closeServerContext(context);
  }
}

main(process.argv.slice(2)).catch(exitWithError);
