import type { UserContext } from '../../runtime/userRuntime';
import type { DeviceRegistry } from '../devices/deviceRegistry';

export type BackgroundScoring = { stop: () => void };

export function startBackgroundScoring(_context: UserContext, _deviceRegistry?: DeviceRegistry): BackgroundScoring {
  return { stop: () => undefined };
}
