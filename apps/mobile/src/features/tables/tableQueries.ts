import { coalesceCalls } from '@table-tennis/client';
import type { ClubTable, ManagedTables } from '@table-tennis/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useUserRuntime } from '../../runtime/contexts';

const MIN_REFETCH_INTERVAL_MS = 500;

export type TablesQuery = UseQueryResult<{ tables: ClubTable[] }>;

/** Without `followsPoints`, only changes of occupancy, screens and settings are fetched. */
type UpdateOptions = { followsPoints: boolean };

export function countFreeTables(tables: ClubTable[]): number {
  return tables.filter((table) => table.liveMatch === null).length;
}

export function useTablesQuery(clubId: string, options: UpdateOptions): TablesQuery {
  const { queries } = useUserRuntime();
  const query = useQuery(queries.tables.list.queryOptions({ input: { clubId } }));
  useTableUpdates(query, options);
  return query;
}

export function useManagedTablesQuery(clubId: string): UseQueryResult<ManagedTables> {
  const { queries } = useUserRuntime();
  const query = useQuery(queries.tables.listManaged.queryOptions({ input: { clubId } }));
  useTableUpdates(query, { followsPoints: true });
  return query;
}

/** Refetches `query` whenever one of its tables changes, while this screen is focused. */
function useTableUpdates(query: TablesQuery, { followsPoints }: UpdateOptions): void {
  const { realtime } = useUserRuntime();
  const isFocused = useIsFocused();
  // `refetch` cancels a running request, so in a busy hall with a slow network none would ever complete.
  const [queueRefetch] = useState(() => coalesceCalls(async () => void (await query.refetch())));
  const refetchTables = useThrottledCallback(() => void queueRefetch(), MIN_REFETCH_INTERVAL_MS, { leading: false });
  // A string, so that a new score does not restart the subscriptions.
  const joinedTableIds = query.data?.tables.map((table) => table.id).join(',') ?? '';

  useEffect(() => {
    if (!isFocused || joinedTableIds === '') return;
    const unsubscribeFunctions = joinedTableIds.split(',').map((tableId) =>
      realtime.subscribe(`table:${tableId}`, {
        onSubscribed: refetchTables,
        onPayload(payload) {
          if (followsPoints || payload.type !== 'matchEvents') refetchTables();
        },
      }),
    );
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }, [realtime, isFocused, joinedTableIds, followsPoints, refetchTables]);
}
