import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { readVenueFile } from '../features/venues/import/readVenueFile';
import { saveVenueFile } from '../features/venues/import/saveVenueFile';
import { exitWithError } from '../process';
import { runWithDatabase } from './runWithDatabase';

const USAGE = `Usage: npm run venues:import -- [--dry-run] FILE
FILE is GeoJSON, Overpass JSON, or CSV with latitude and longitude columns, in UTF-8.
--dry-run prints each venue as JSON and needs no database.`;

async function main(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (options.help) return console.log(USAGE);
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);

  const file = readVenueFile(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
  const { recordCount, skippedRecords, venues } = file;
  for (const { label, cause } of skippedRecords) console.log(`Skipped ${label}: ${cause}`);
  const mergedCount = recordCount - skippedRecords.length - venues.length;
  console.log(
    `Records: ${recordCount} read, ${skippedRecords.length} skipped, ${mergedCount} merged with an adjacent table`,
  );
  if (venues.length === 0 && file.privateVenueIds.length === 0) throw new Error(`${path} has no valid record`);

  if (options['dry-run']) {
    for (const venue of venues) console.log(JSON.stringify(venue));
    return;
  }
  const { addedCount, updatedCount, unchangedCount, removedCount } = await runWithDatabase((db) =>
    saveVenueFile(db, file, new Date()),
  );
  console.log(
    `Venues: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged, ${removedCount} removed as private`,
  );
}

main().catch(exitWithError);
