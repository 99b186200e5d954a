import type { PairedDevice } from '@table-tennis/contract';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import type { DeviceConnection } from '../common/deviceConnection';
import { isBatteryLow } from '../devices/battery';

/** The watch that was seen most recently is first. The connection status describes that one. */
export function usePairedWatches(): PairedDevice[] {
  return useStore(useUserRuntime().services.deviceRegistry.devices)
    .filter((device) => device.kind === 'watch')
    .sort((first, second) => Date.parse(second.lastSeenAt) - Date.parse(first.lastSeenAt));
}

export function useWatchConnection(): DeviceConnection {
  const status = useStore(useUserRuntime().adapters.watch.status);
  const [watch] = usePairedWatches();
  if (watch === undefined) return 'none';
  if (status !== 'reachable') return 'disconnected';
  return isBatteryLow(watch.batteryPercent) ? 'lowBattery' : 'connected';
}
