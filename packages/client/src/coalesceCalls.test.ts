import { expect, test } from 'vitest';
import { coalesceCalls } from './coalesceCalls';

test('calls made during a run share one further run', async () => {
  let runCount = 0;
  const runTask = coalesceCalls(async () => void (runCount += 1));

  await Promise.all([runTask(), runTask(), runTask()]);

  expect(runCount).toBe(2);
});

test('a failed run does not prevent the next one', async () => {
  const outcomes = [Promise.reject(new Error('The first run failed')), Promise.resolve()];
  const runTask = coalesceCalls(async () => outcomes.shift());

  const results = await Promise.allSettled([runTask(), runTask()]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
