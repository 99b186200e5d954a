import type { Match } from '@table-tennis/contract';
import type { DeviceConnection } from '../common/deviceConnection';

export function useTableScreenConnection(_match: Match): DeviceConnection {
  return 'none';
}
