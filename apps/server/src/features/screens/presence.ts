import { HEARTBEAT_INTERVAL_MS } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { addMilliseconds } from '../../time';

// Lets the connection lapse by itself if the instance that holds the socket dies.
const PRESENCE_DURATION_MS = 3 * HEARTBEAT_INTERVAL_MS;

export async function markScreensConnected(context: ServerContext, screenIds: string[]): Promise<void> {
  if (screenIds.length === 0) return;
  const now = context.clock.getNow();
  const screens = await context.db
    .updateTable('screens')
    .from('screens as previous')
    .set({ connectedUntil: addMilliseconds(now, PRESENCE_DURATION_MS) })
    .whereRef('previous.id', '=', 'screens.id')
    .where('screens.id', 'in', screenIds)
    .returning(['screens.tableId', 'previous.connectedUntil as previousConnectedUntil'])
    .execute();

  for (const { tableId, previousConnectedUntil } of screens) {
    const wasConnected = previousConnectedUntil !== null && previousConnectedUntil > now;
    if (!wasConnected) publishPresenceChange(context, tableId);
  }
}

export async function markScreenDisconnected(context: ServerContext, screenId: string): Promise<void> {
  const screen = await context.db
    .updateTable('screens')
    .set({ connectedUntil: null })
    .where('id', '=', screenId)
    .returning('tableId')
    .executeTakeFirst();
  if (screen !== undefined) publishPresenceChange(context, screen.tableId);
}

function publishPresenceChange({ realtime }: ServerContext, tableId: string | null): void {
  if (tableId !== null) realtime.publish([`table:${tableId}`], { type: 'tableUpdated', tableId });
}
