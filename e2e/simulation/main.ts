import { parseArgs } from 'node:util';
import { createEmptyDatabase, dropDatabase } from '../../apps/server/dev/databases';
import { startTestServer } from '../../apps/server/test/testServer';
import { simulateMatch } from './simulateMatch';

const CONCURRENT_MATCH_COUNT = 3;

const { values: options } = parseArgs({
  options: { matches: { type: 'string', default: '10000' }, 'first-seed': { type: 'string', default: '1' } },
});
const seeds = Array.from({ length: Number(options.matches) }, (_value, index) => Number(options['first-seed']) + index);

const databaseName = `table_tennis_simulation_${process.pid}`;
const server = await startTestServer(await createEmptyDatabase(databaseName));
const totals = { passedMatchCount: 0, failedMatchCount: 0, inputCount: 0, takeoverCount: 0, reportedInputCount: 0 };

async function simulateRemainingSeeds() {
  for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
    try {
      for (const [name, count] of Object.entries(await simulateMatch(server, seed))) totals[name] += count;
      totals.passedMatchCount += 1;
    } catch (error) {
      totals.failedMatchCount += 1;
      console.error(`seed ${seed}: ${error}`);
    }
    if (seed % 500 === 0) console.log(`seed ${seed} done`);
  }
}

await Promise.all(Array.from({ length: CONCURRENT_MATCH_COUNT }, simulateRemainingSeeds));
console.table(totals);
await server.stop();
await dropDatabase(databaseName);
process.exit(totals.failedMatchCount === 0 ? 0 : 1);
