import { generateOperationKey } from '@orpc/tanstack-query';
import { partialMatchKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const MAX_PERSISTED_QUERY_COUNT = 60;

/** Increment it when the shape of a response changes, and add an entry to RESPONSE_CHANGES. */
export const CACHE_VERSION = '2';

/** After an update only these routes are dropped from the cache, so that the other screens still work offline. */
const RESPONSE_CHANGES = [
  { cacheVersion: 2, routePath: ['chat'] },
  { cacheVersion: 2, routePath: ['clubs'] },
];

/** The limit is applied here because the persister throttles this call, while it dehydrates on every cache event. */
export function serializeNewestQueries(client: PersistedClient): string {
  const { queries } = client.clientState;
  const requiredQueries = queries.filter((query) => query.meta?.persistence === 'always');
  const newestQueries = queries
    .filter((query) => query.meta?.persistence !== 'always')
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT);
  return JSON.stringify({
    ...client,
    clientState: { ...client.clientState, queries: [...requiredQueries, ...newestQueries] },
  });
}

export function parseCompatibleQueries(text: string): PersistedClient {
  // Only serializeNewestQueries writes this text.
  const client = JSON.parse(text) as PersistedClient;
  const storedVersion = Number(client.buster);
  const laterChanges = RESPONSE_CHANGES.filter(({ cacheVersion }) => cacheVersion > storedVersion);
  const outdatedKeys = laterChanges.map(({ routePath }) => generateOperationKey(routePath));
  const queries = client.clientState.queries.filter(
    ({ queryKey }) => !outdatedKeys.some((outdatedKey) => partialMatchKey(queryKey, outdatedKey)),
  );
  return { ...client, buster: CACHE_VERSION, clientState: { ...client.clientState, queries } };
}
