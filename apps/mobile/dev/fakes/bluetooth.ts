import { systemClock, type Clock } from '@table-tennis/client';
import { createStore } from 'zustand/vanilla';
import type { BluetoothAdapter, BluetoothStatus, GattCharacteristic } from '../../src/adapters/bluetooth';
import { createFakeButton, type FakeButton, type FakeButtonOptions } from './buttonPeripherals';

export type FakeBluetooth = BluetoothAdapter & {
  uartButton: FakeButton;
  iTag: FakeButton;
  addButton: (options: FakeButtonOptions) => FakeButton;
  /** Sets what `status` reports from `startBluetooth` on. */
  setStatus: (status: BluetoothStatus) => void;
};

/** Replaces only the radio: the app gets the bytes that real buttons send. Like Android, it connects only after a scan. */
export function createFakeBluetooth(clock: Clock = systemClock): FakeBluetooth {
  const status = createStore<BluetoothStatus>(() => 'unknown');
  const buttons = new Map<string, FakeButton>();
  const pendingAttemptCancellers = new Map<string, () => void>();
  const cachedPeripheralIds = new Set<string>();
  let radioStatus: BluetoothStatus = 'on';
  let isStarted = false;

  function addButton(options: FakeButtonOptions): FakeButton {
    const button = createFakeButton(clock, options);
    buttons.set(button.id, button);
    return button;
  }

  function startBluetooth(): void {
    isStarted = true;
    status.setState(radioStatus);
  }

  function waitUntilInRange({ id, state }: FakeButton): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribe = state.subscribe(({ isInRange }) => {
        if (!isInRange) return;
        unsubscribe();
        resolve();
      });
      pendingAttemptCancellers.set(id, () => {
        unsubscribe();
        reject(new Error(`The attempt to connect peripheralId ${id} was cancelled`));
      });
    });
  }

  function disconnectPeripheral(peripheralId: string): void {
    pendingAttemptCancellers.get(peripheralId)?.();
    buttons.get(peripheralId)?.endConnection();
  }

  function getConnectedButton(peripheralId: string): Promise<FakeButton> {
    const button = buttons.get(peripheralId);
    return button?.state.getState().isConnected
      ? Promise.resolve(button)
      : Promise.reject(new Error(`peripheralId ${peripheralId} is not connected`));
  }

  async function writeValue(peripheralId: string, { uuid }: GattCharacteristic, bytes: number[]): Promise<void> {
    const { characteristics, receivedBytes } = await getConnectedButton(peripheralId);
    if (!characteristics.some((characteristic) => characteristic.uuid === uuid))
      throw new Error(`peripheralId ${peripheralId} has no characteristic ${uuid}`);
    receivedBytes.push(...bytes);
  }

  return {
    uartButton: addButton({ name: 'Score Button 4f2a', model: 'uart', batteryPercent: 84 }),
    iTag: addButton({ name: 'iTAG', model: 'iTag', rssi: -78 }),
    addButton,
    setStatus(newStatus) {
      radioStatus = newStatus;
      if (newStatus !== 'on') cachedPeripheralIds.clear();
      if (isStarted) status.setState(newStatus);
      if (newStatus !== 'on') buttons.forEach(({ id }) => disconnectPeripheral(id));
    },
    status,
    startBluetooth,
    requestScanPermission() {
      startBluetooth();
      return Promise.resolve(radioStatus !== 'denied');
    },
    startScan(serviceUuids, onDiscover) {
      for (const { id, name, rssi, characteristics, state } of buttons.values()) {
        const isMatch = characteristics.some(({ serviceUuid }) => serviceUuids.includes(serviceUuid));
        if (!isMatch || !state.getState().isInRange || state.getState().isConnected) continue;
        cachedPeripheralIds.add(id);
        onDiscover({ id, name, rssi });
      }
      return () => undefined;
    },
    isPeripheralCached: (peripheralId) => cachedPeripheralIds.has(peripheralId),
    async connectPeripheral(peripheralId) {
      const button = buttons.get(peripheralId);
      if (button === undefined || !cachedPeripheralIds.has(peripheralId))
        throw new Error(`No scan has found peripheralId ${peripheralId} since Bluetooth was turned on`);
      if (!button.state.getState().isInRange) await waitUntilInRange(button);
      button.state.setState({ isConnected: true });
    },
    discoverCharacteristics: async (peripheralId) => (await getConnectedButton(peripheralId)).characteristics,
    disconnectPeripheral,
    async startNotifications(peripheralId, { uuid }) {
      const { state, characteristics } = await getConnectedButton(peripheralId);
      state.setState(({ subscribedUuids }) => ({ subscribedUuids: [...subscribedUuids, uuid] }));
      if (!characteristics.find((characteristic) => characteristic.uuid === uuid)?.hasClientConfiguration)
        throw new Error(`Characteristic ${uuid} has no client configuration descriptor`);
    },
    writeValue,
    writeValueWithoutResponse: writeValue,
    readValue: async (peripheralId) => [(await getConnectedButton(peripheralId)).state.getState().batteryPercent ?? 0],
    addPeripheralListener(peripheralId, listener) {
      buttons.get(peripheralId)?.listeners.add(listener);
      return () => void buttons.get(peripheralId)?.listeners.delete(listener);
    },
  };
}
