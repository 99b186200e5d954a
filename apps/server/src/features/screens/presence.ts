import { HEARTBEAT_INTERVAL_MS, type PairingTarget } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { addMilliseconds } from '../../time';
import { publishClubUpdate } from '../clubs/publishClubUpdate';
import { publishTableUpdate } from '../tables/publishTableUpdate';

// Makes connectedUntil expire if the instance that holds the socket crashes.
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
    .returning(['screens.clubId', 'screens.tableId', 'previous.connectedUntil as previousConnectedUntil'])
    .execute();

  for (const screen of screens) {
    if (!isScreenConnected(screen.previousConnectedUntil, now)) await publishScreenChange(context, screen);
  }
}

export async function markScreenDisconnected(context: ServerContext, screenId: string): Promise<void> {
  const screen = await context.db
    .updateTable('screens')
    .set({ connectedUntil: null })
    .where('id', '=', screenId)
    .returning(['clubId', 'tableId'])
    .executeTakeFirst();
  if (screen !== undefined) await publishScreenChange(context, screen);
}

export function isScreenConnected(connectedUntil: Date | null, now: Date): boolean {
  return connectedUntil !== null && connectedUntil > now;
}

/** A hall view has no table channel, so its changes go to the club's admins. */
export async function publishScreenChange(context: ServerContext, { clubId, tableId }: PairingTarget): Promise<void> {
  if (tableId === null) await publishClubUpdate(context, clubId);
  else publishTableUpdate(context, tableId);
}
