import type { WatchAdapter } from '../../src/adapters/watch';

export type FakeWatch = WatchAdapter;

export function createFakeWatch(): FakeWatch {
  return {};
}
