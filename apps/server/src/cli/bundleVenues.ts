import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createVenueBundle } from '../features/venues/createVenueBundle';
import { exitWithError } from '../process';
import { runWithDatabase } from './runWithDatabase';

const APP_BUNDLE_PATH = fileURLToPath(
  new URL('../../../mobile/src/features/venues/venues.generated.json', import.meta.url),
);
const ATTRIBUTION = 'Contains data © OpenStreetMap contributors, ODbL: https://www.openstreetmap.org/copyright';

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { output: { type: 'string', default: APP_BUNDLE_PATH } } });
  const { bundle, venueCount } = await runWithDatabase(createVenueBundle);
  await writeFile(options.output, `${JSON.stringify({ attribution: ATTRIBUTION, ...bundle }, null, 2)}\n`);
  console.log(`Wrote ${venueCount} venues to ${options.output}`);
}

main().catch(exitWithError);
