import type { ReadonlyStore } from '@table-tennis/client';

/** 'unknown' lasts until `startBluetooth` has been called and the system has answered. */
export type BluetoothStatus = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

/** UUIDs are in lower case, and a 16-bit UUID has four digits, such as '180f'. */
export type GattCharacteristic = { serviceUuid: string; uuid: string };

export type DiscoveredPeripheral = { id: string; name: string | null; rssi: number };

export type PeripheralListener = {
  onNotification: (characteristicUuid: string, bytes: number[]) => void;
  onDisconnect: () => void;
};

/** A Bluetooth LE central. An operation on a peripheral rejects if the connection ends first. */
export type BluetoothAdapter = {
  status: ReadonlyStore<BluetoothStatus>;
  /** Starts to report `status`. The first call ever shows the permission prompt on iOS. */
  startBluetooth: () => void;
  /** Shows Android's prompt, then calls `startBluetooth`. Resolves to false if it is refused; iOS reports that in `status`. */
  requestScanPermission: () => Promise<boolean>;
  /** Finds peripherals that advertise one of `serviceUuids`, until the returned function is called. */
  startScan: (serviceUuids: string[], onDiscover: (peripheral: DiscoveredPeripheral) => void) => () => void;
  /**
   * Resolves to the peripheral's characteristics. On Android a 'direct' attempt is fast but times out, and a
   * 'background' one waits until the peripheral is in range. On iOS both wait.
   */
  connectPeripheral: (peripheralId: string, mode: 'direct' | 'background') => Promise<GattCharacteristic[]>;
  /** Also cancels an attempt to connect. */
  disconnectPeripheral: (peripheralId: string) => void;
  /** Lasts until the connection ends. */
  startNotifications: (peripheralId: string, characteristic: GattCharacteristic) => Promise<void>;
  readValue: (peripheralId: string, characteristic: GattCharacteristic) => Promise<number[]>;
  /** Lasts across connections, until the returned function is called. */
  addPeripheralListener: (peripheralId: string, listener: PeripheralListener) => () => void;
};
