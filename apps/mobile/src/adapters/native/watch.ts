import type { WatchAdapter } from '../watch';

export function createNativeWatch(): WatchAdapter {
  return {};
}
