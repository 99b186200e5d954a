import type { DeviceConnection } from '../common/deviceConnection';

export function useButtonConnection(): DeviceConnection {
  return 'none';
}
