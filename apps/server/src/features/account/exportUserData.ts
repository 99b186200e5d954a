import type { DataExport } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../rateLimiter';
import { EXPORT_SECTIONS } from './exportSections';

const EXPORT_LIMIT: RateLimit = { name: 'exportsPerUser', maxCount: 10, windowSeconds: 3_600 };

export async function exportUserData({ db, clock, rateLimiter }: ServerContext, userId: string): Promise<DataExport> {
  await rateLimiter.consume(EXPORT_LIMIT, userId);
  const sections: DataExport['sections'] = {};
  for (const [name, { selectRecords }] of Object.entries(EXPORT_SECTIONS)) {
    sections[name] = await selectRecords(db, userId);
  }
  return { exportedAt: clock.getNow().toISOString(), sections };
}
