import type { DeviceConnection } from '../common/deviceConnection';

export function useWatchConnection(): DeviceConnection {
  return 'none';
}
