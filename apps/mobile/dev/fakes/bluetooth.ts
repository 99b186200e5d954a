import type { BluetoothAdapter } from '../../src/adapters/bluetooth';

export type FakeBluetooth = BluetoothAdapter;

export function createFakeBluetooth(): FakeBluetooth {
  return {};
}
