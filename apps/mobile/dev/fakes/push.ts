import type { PushAdapter } from '../../src/adapters/push';

export type FakePush = PushAdapter;

export function createFakePush(): FakePush {
  return {};
}
