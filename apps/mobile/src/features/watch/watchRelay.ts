import type { UserContext } from '../../runtime/userRuntime';
import type { DeviceRegistry } from '../devices/deviceRegistry';

export type WatchRelay = { stop: () => void };

export function startWatchRelay(_context: UserContext, _deviceRegistry: DeviceRegistry): WatchRelay {
  return { stop: () => undefined };
}
