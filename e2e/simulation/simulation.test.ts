import { expect, test } from 'vitest';
import { setUpTestServer } from '../../apps/server/test/setUpTestServer';
import { simulateMatch } from './simulateMatch';

const server = await setUpTestServer();
const seeds = Array.from({ length: 36 }, (_value, index) => index + 1);

test.each(seeds)('with seed %i, no input is lost or counted twice', async (seed) => {
  // simulateMatch throws if the stored match differs from the inputs.
  const { inputCount } = await simulateMatch(server, seed);

  expect(inputCount).toBeGreaterThan(0);
});
