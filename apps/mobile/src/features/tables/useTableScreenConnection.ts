import { HEARTBEAT_INTERVAL_MS, type Match } from '@table-tennis/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useUserRuntime } from '../../runtime/contexts';
import type { DeviceConnection } from '../common/deviceConnection';
import { useChannel } from '../common/useChannel';
import { useIsOffline } from '../common/useIsOffline';

// No message is published when a screen's server instance crashes.
const STATUS_REFETCH_INTERVAL_MS = 4 * HEARTBEAT_INTERVAL_MS;

/** 'connected' means that this phone's points reach the table's screen and that the screen shows this match. */
export function useTableScreenConnection(match: Match): DeviceConnection {
  const { queries } = useUserRuntime();
  const isOffline = useIsOffline();
  const tableId = match.table?.id;
  const query = useQuery(
    queries.tables.getStatus.queryOptions({
      input: tableId === undefined ? skipToken : { tableId },
      refetchInterval: STATUS_REFETCH_INTERVAL_MS,
      staleTime: 0,
    }),
  );
  useChannel(tableId === undefined ? null : `table:${tableId}`, {
    onSubscribed: () => void query.refetch(),
    onPayload(payload) {
      if (payload.type !== 'matchEvents') void query.refetch();
    },
  });

  const status = query.data;
  if (status === undefined || status.screenConnection === 'none') return 'none';
  if (isOffline || query.isError || status.currentMatchId !== match.id) return 'disconnected';
  return status.screenConnection;
}
