import type { Coordinates } from '@table-tennis/contract';
import type { Database } from '../../database/connection';
import { getCellCenter } from './cells';

/** A null `geohash` turns sharing off. */
export async function setSharedGeohash(db: Database, userId: string, geohash: string | null): Promise<void> {
  await db.updateTable('players').set({ geohash }).where('id', '=', userId).execute();
}

export async function findSharedCellCenter(db: Database, userId: string): Promise<Coordinates | null> {
  const player = await db.selectFrom('players').select('geohash').where('id', '=', userId).executeTakeFirst();
  return player?.geohash ? getCellCenter(player.geohash) : null;
}
