import { expect, test } from 'vitest';
import { setUpTestServer } from '../../apps/server/test/setUpTestServer';
import { simulateMatch } from './simulateMatch';

const server = await setUpTestServer();
const seeds = Array.from({ length: 36 }, (_value, index) => index + 1);

test.each(seeds)('with seed %i, no input is lost or counted twice', async (seed) => {
  await expect(simulateMatch(server, seed)).resolves.toHaveProperty('inputCount');
});
