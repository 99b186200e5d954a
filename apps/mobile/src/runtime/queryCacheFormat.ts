import { generateOperationKey } from '@orpc/tanstack-query';
import { partialMatchKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const MAX_PERSISTED_QUERY_COUNT = 60;

/**
 * Each element is a release, and lists the routes or route groups whose responses changed shape in it. An updated
 * app drops only those from its cache, so that it still has its rating and its recent opponents offline.
 */
const CHANGED_ROUTE_PATHS: string[][][] = [[['chat'], ['clubs']]];

export const CACHE_VERSION = String(CHANGED_ROUTE_PATHS.length + 1);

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
  const changedPaths = CHANGED_ROUTE_PATHS.slice(Number(client.buster) - 1).flat();
  const queries = client.clientState.queries.filter(
    ({ queryKey }) => !changedPaths.some((path) => partialMatchKey(queryKey, generateOperationKey(path))),
  );
  return { ...client, buster: CACHE_VERSION, clientState: { ...client.clientState, queries } };
}
