import type { MapAdapter } from '../../src/adapters/map';

export type FakeMap = MapAdapter;

export function createFakeMap(): FakeMap {
  return {};
}
