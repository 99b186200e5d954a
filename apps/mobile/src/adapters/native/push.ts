import type { PushAdapter } from '../push';

export function createNativePush(): PushAdapter {
  return {};
}
