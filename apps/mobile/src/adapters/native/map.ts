import type { MapAdapter } from '../map';

export function createNativeMap(): MapAdapter {
  return {};
}
