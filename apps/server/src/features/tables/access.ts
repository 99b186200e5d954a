import type { Database } from '../../database/connection';
import type { Caller } from '../auth/callers';

export function canReadTable(_db: Database, _tableId: string, _caller: Caller): Promise<boolean> {
  return Promise.resolve(false);
}
