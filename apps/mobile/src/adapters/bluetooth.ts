export type BluetoothAdapter = object;
