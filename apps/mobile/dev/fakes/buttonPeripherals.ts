import { createStore, type StoreApi } from 'zustand/vanilla';
import type { GattCharacteristic, PeripheralListener } from '../../src/adapters/bluetooth';
import type { PressKind } from '../../src/features/buttons/buttonDecoder';

const NOTIFICATION_BYTE_COUNT = 20;
const ITAG_CLICK_COUNTS: Record<PressKind, number> = { single: 1, double: 2, long: 3 };

// The UUIDs are not imported from the app, so that a wrong one there fails the tests.
const BATTERY_LEVEL: GattCharacteristic = { serviceUuid: '180f', uuid: '2a19' };
const MODELS = {
  uart: {
    characteristic: {
      serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
      uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    },
    encodePress: encodeUartPress,
  },
  iTag: {
    characteristic: { serviceUuid: 'ffe0', uuid: 'ffe1' },
    encodePress: (kind: PressKind) => Array.from({ length: ITAG_CLICK_COUNTS[kind] }, () => [0x01]),
  },
  /** A key finder that only beeps. */
  incompatible: { characteristic: { serviceUuid: '1802', uuid: '2a06' }, encodePress: () => [] },
};

export type FakeButtonOptions = { name: string; model: keyof typeof MODELS; rssi?: number; batteryPercent?: number };

type FakeButtonState = {
  isInRange: boolean;
  isConnected: boolean;
  batteryPercent: number | null;
  /** One entry per subscription. A repeated subscription repeats each notification. */
  subscribedUuids: string[];
};

export type FakeButton = {
  id: string;
  name: string;
  rssi: number;
  characteristics: GattCharacteristic[];
  state: StoreApi<FakeButtonState>;
  listeners: Set<PeripheralListener>;
  sendPress: (kind: PressKind) => void;
  sendBytes: (bytes: number[]) => void;
  setBatteryPercent: (batteryPercent: number) => void;
  setIsInRange: (isInRange: boolean) => void;
  endConnection: () => void;
};

export function splitIntoNotifications(text: string): number[][] {
  const bytes = [...new TextEncoder().encode(text)];
  const notifications: number[][] = [];
  while (bytes.length > 0) notifications.push(bytes.splice(0, NOTIFICATION_BYTE_COUNT));
  return notifications;
}

/** The notifications for one press. Without `uptimeMs`, the app takes the arrival as the time of the press. */
export function encodeUartPress(kind: PressKind, uptimeMs?: number): number[][] {
  return splitIntoNotifications(`${JSON.stringify({ buttonId: '4f2a', press: kind, uptimeMs })}\n`);
}

export function createFakeButton({ name, model, rssi = -52, batteryPercent }: FakeButtonOptions): FakeButton {
  const { characteristic, encodePress } = MODELS[model];
  const listeners = new Set<PeripheralListener>();
  const state = createStore<FakeButtonState>(() => ({
    isInRange: true,
    isConnected: false,
    batteryPercent: batteryPercent ?? null,
    subscribedUuids: [],
  }));

  function sendNotification(uuid: string, bytes: number[]): void {
    for (const subscribedUuid of state.getState().subscribedUuids) {
      if (subscribedUuid === uuid) listeners.forEach((listener) => listener.onNotification(uuid, bytes));
    }
  }

  function endConnection(): void {
    if (!state.getState().isConnected) return;
    state.setState({ isConnected: false, subscribedUuids: [] });
    listeners.forEach((listener) => listener.onDisconnect());
  }

  return {
    id: `fake:${name}`,
    name,
    rssi,
    characteristics: batteryPercent === undefined ? [characteristic] : [characteristic, BATTERY_LEVEL],
    state,
    listeners,
    sendPress: (kind) => encodePress(kind).forEach((bytes) => sendNotification(characteristic.uuid, bytes)),
    sendBytes: (bytes) => sendNotification(characteristic.uuid, bytes),
    setBatteryPercent(newBatteryPercent) {
      state.setState({ batteryPercent: newBatteryPercent });
      sendNotification(BATTERY_LEVEL.uuid, [newBatteryPercent]);
    },
    setIsInRange(isInRange) {
      state.setState({ isInRange });
      if (!isInRange) endConnection();
    },
    endConnection,
  };
}
