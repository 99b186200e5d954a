import { MAX_PAIRED_DEVICE_COUNT, type PairedDevice } from '@table-tennis/contract';
import type { Database } from '../../database/connection';

export async function selectPairedDevices(db: Database, userId: string): Promise<PairedDevice[]> {
  const rows = await db
    .selectFrom('pairedDevices')
    .select(['id', 'kind', 'name', 'lastSeenAt', 'batteryPercent'])
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, lastSeenAt: row.lastSeenAt.toISOString() }));
}

/**
 * A phone pairs offline and cannot handle a rejection, so a device beyond the limit replaces the one seen
 * longest ago.
 */
export async function savePairedDevice(db: Database, userId: string, device: PairedDevice): Promise<void> {
  await db
    .insertInto('pairedDevices')
    .values({ userId, ...device })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(device))
    .execute();

  const excessDeviceIds = db
    .selectFrom('pairedDevices')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc')
    .offset(MAX_PAIRED_DEVICE_COUNT);
  await db.deleteFrom('pairedDevices').where('userId', '=', userId).where('id', 'in', excessDeviceIds).execute();
}

export async function deletePairedDevice(db: Database, userId: string, deviceId: string): Promise<void> {
  await db.deleteFrom('pairedDevices').where('userId', '=', userId).where('id', '=', deviceId).execute();
}
