import type { BluetoothAdapter } from '../bluetooth';

export function createNativeBluetooth(): BluetoothAdapter {
  return {};
}
