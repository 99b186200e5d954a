import type { ReadonlyStore } from '@table-tennis/client';

/** 'unknown' lasts until `startBluetooth` has been called and the system has reported a state. */
export type BluetoothStatus = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

/** UUIDs are in lower case, and a 16-bit UUID has four digits, such as '180f'. */
export type GattCharacteristic = { serviceUuid: string; uuid: string };

/** `hasClientConfiguration` is true if the characteristic has the descriptor that a subscription writes. */
export type DiscoveredCharacteristic = GattCharacteristic & { hasClientConfiguration: boolean };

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
  /**
   * Shows Android's prompt, then calls `startBluetooth`. Resolves to false if it is denied; iOS reports that in
   * `status`.
   */
  requestScanPermission: () => Promise<boolean>;
  /**
   * Finds peripherals that advertise one of `serviceUuids`, for 30 s or until the returned function is called.
   * Concurrent scans must have the same `serviceUuids`.
   */
  startScan: (serviceUuids: string[], onDiscover: (peripheral: DiscoveredPeripheral) => void) => () => void;
  /**
   * Android caches a peripheral's address type in a scan, and clears it when Bluetooth is turned off. Without it, a
   * peripheral with a random address, such as a Puck.js, cannot be connected. Always true on iOS.
   */
  isPeripheralCached: (peripheralId: string) => boolean;
  /**
   * On Android a 'direct' attempt is fast but times out, and a 'background' one waits for the peripheral. On iOS
   * both wait.
   */
  connectPeripheral: (peripheralId: string, mode: 'direct' | 'background') => Promise<void>;
  /** Call it after each connect, before any other operation. */
  discoverCharacteristics: (peripheralId: string) => Promise<DiscoveredCharacteristic[]>;
  /** Also cancels an attempt to connect. */
  disconnectPeripheral: (peripheralId: string) => void;
  /** Lasts until the connection ends. */
  startNotifications: (peripheralId: string, characteristic: GattCharacteristic) => Promise<void>;
  readValue: (peripheralId: string, characteristic: GattCharacteristic) => Promise<number[]>;
  writeValue: (peripheralId: string, characteristic: GattCharacteristic, bytes: number[]) => Promise<void>;
  writeValueWithoutResponse: (
    peripheralId: string,
    characteristic: GattCharacteristic,
    bytes: number[],
  ) => Promise<void>;
  /** Lasts across connections, until the returned function is called. */
  addPeripheralListener: (peripheralId: string, listener: PeripheralListener) => () => void;
};
