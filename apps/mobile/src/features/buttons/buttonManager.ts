import type { UserContext } from '../../runtime/userRuntime';
import type { DeviceRegistry } from '../devices/deviceRegistry';

export type ButtonManager = { stop: () => void };

export function startButtonManager(_context: UserContext, _deviceRegistry: DeviceRegistry): ButtonManager {
  return { stop: () => undefined };
}
