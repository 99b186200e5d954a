import type { UserContext } from '../../runtime/userRuntime';

export type DeviceRegistry = { stop: () => void };

export function startDeviceRegistry(_context: UserContext): DeviceRegistry {
  return { stop: () => undefined };
}
