import { createMemoryStorage } from '@table-tennis/client/test';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createQueryCache } from './queryCache';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  { persistence: undefined, newerQueryCount: 59, expectedData: 'cached' },
  { persistence: undefined, newerQueryCount: 60, expectedData: undefined },
  { persistence: 'always', newerQueryCount: 60, expectedData: 'cached' },
  { persistence: 'never', newerQueryCount: 0, expectedData: undefined },
] as const)(
  'a query with persistence $persistence and $newerQueryCount newer ones is $expectedData after a restart',
  async ({ persistence, newerQueryCount, expectedData }) => {
    const storage = createMemoryStorage();
    const { queryClient } = createQueryCache(storage);
    await queryClient.fetchQuery({ queryKey: ['oldest'], queryFn: () => 'cached', meta: { persistence } });
    await vi.advanceTimersByTimeAsync(1);
    for (let index = 0; index < newerQueryCount; index += 1) queryClient.setQueryData([index], index);
    await vi.advanceTimersByTimeAsync(5_000);

    const restartedCache = createQueryCache(storage);
    await vi.advanceTimersByTimeAsync(1);

    expect(restartedCache.queryClient.getQueryData(['oldest'])).toBe(expectedData);
  },
);

test.each([
  { routePath: ['me', 'get'], expectedData: 'cached' },
  { routePath: ['clubs', 'get'], expectedData: undefined },
])('$routePath from a cache of version 1 is $expectedData', async ({ routePath, expectedData }) => {
  const queryKey = [routePath, { type: 'query' }];
  const previousClient = new QueryClient();
  previousClient.setQueryData(queryKey, 'cached');
  const storage = createMemoryStorage();
  storage.setItem('queryCache', JSON.stringify({ buster: '1', timestamp: 1, clientState: dehydrate(previousClient) }));

  const { queryClient } = createQueryCache(storage);
  await vi.advanceTimersByTimeAsync(1);

  expect(queryClient.getQueryData(queryKey)).toBe(expectedData);
});
