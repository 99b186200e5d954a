import { createStore } from 'zustand/vanilla';
import type { BluetoothAdapter, BluetoothStatus } from '../../src/adapters/bluetooth';
import { createFakeButton, type FakeButton, type FakeButtonOptions } from './buttonPeripherals';

export type FakeBluetooth = BluetoothAdapter & {
  uartButton: FakeButton;
  iTag: FakeButton;
  addButton: (options: FakeButtonOptions) => FakeButton;
  /** Sets what `status` reports from `startBluetooth` on. */
  setStatus: (status: BluetoothStatus) => void;
};

/** Replaces only the radio: the app gets the bytes that real buttons send. */
export function createFakeBluetooth(): FakeBluetooth {
  const status = createStore<BluetoothStatus>(() => 'unknown');
  const buttons = new Map<string, FakeButton>();
  const pendingAttemptCancellers = new Map<string, () => void>();
  let radioStatus: BluetoothStatus = 'on';
  let isStarted = false;

  function addButton(options: FakeButtonOptions): FakeButton {
    const button = createFakeButton(options);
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

  return {
    uartButton: addButton({ name: 'Score Button 4f2a', model: 'uart', batteryPercent: 84 }),
    iTag: addButton({ name: 'iTAG', model: 'iTag', rssi: -78 }),
    addButton,
    setStatus(newStatus) {
      radioStatus = newStatus;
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
        if (isMatch && state.getState().isInRange && !state.getState().isConnected) onDiscover({ id, name, rssi });
      }
      return () => undefined;
    },
    async connectPeripheral(peripheralId) {
      const button = buttons.get(peripheralId);
      if (button === undefined || status.getState() !== 'on')
        throw new Error(`Cannot connect peripheralId ${peripheralId} with status '${status.getState()}'`);
      if (!button.state.getState().isInRange) await waitUntilInRange(button);
      button.state.setState({ isConnected: true });
      return button.characteristics;
    },
    disconnectPeripheral,
    async startNotifications(peripheralId, { uuid }) {
      const { state } = await getConnectedButton(peripheralId);
      state.setState(({ subscribedUuids }) => ({ subscribedUuids: [...subscribedUuids, uuid] }));
    },
    readValue: async (peripheralId) => [(await getConnectedButton(peripheralId)).state.getState().batteryPercent ?? 0],
    addPeripheralListener(peripheralId, listener) {
      buttons.get(peripheralId)?.listeners.add(listener);
      return () => void buttons.get(peripheralId)?.listeners.delete(listener);
    },
  };
}
