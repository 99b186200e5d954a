import type { Clock } from '@table-tennis/client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiscoveredCharacteristic, PeripheralListener } from '../../src/adapters/bluetooth';
import type { PressKind } from '../../src/features/buttons/buttonDecoder';

const NOTIFICATION_BYTE_COUNT = 20;
const ITAG_CLICK_COUNTS: Record<PressKind, number> = { single: 1, double: 2, long: 3 };
const ITAG_CLICK_GAP_MS = 150;

// The UUIDs are not imported from the app, so that a wrong one there fails the tests.
const UART_SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const UART_RX = {
  serviceUuid: UART_SERVICE_UUID,
  uuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  hasClientConfiguration: false,
};
const UART_TX = {
  serviceUuid: UART_SERVICE_UUID,
  uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  hasClientConfiguration: true,
};
const ITAG_CLICK = { serviceUuid: 'ffe0', uuid: 'ffe1', hasClientConfiguration: false };
const ALERT_LEVEL = { serviceUuid: '1802', uuid: '2a06', hasClientConfiguration: false };
const BATTERY_LEVEL = { serviceUuid: '180f', uuid: '2a19', hasClientConfiguration: true };

const MODEL_CHARACTERISTICS = {
  uart: [UART_TX, UART_RX],
  iTag: [ITAG_CLICK, ALERT_LEVEL],
  /** A key finder that only beeps. */
  incompatible: [ALERT_LEVEL],
};

export type FakeButtonOptions = {
  name: string;
  model: keyof typeof MODEL_CHARACTERISTICS;
  rssi?: number;
  batteryPercent?: number;
};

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
  characteristics: DiscoveredCharacteristic[];
  state: StoreApi<FakeButtonState>;
  listeners: Set<PeripheralListener>;
  /** Every byte that the app has written. */
  receivedBytes: number[];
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

export function createFakeButton(
  clock: Clock,
  { name, model, rssi = -52, batteryPercent }: FakeButtonOptions,
): FakeButton {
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

  function sendBytes(bytes: number[]): void {
    sendNotification(model === 'iTag' ? ITAG_CLICK.uuid : UART_TX.uuid, bytes);
  }

  function sendClicks(clickCount: number): void {
    sendBytes([0x01]);
    if (clickCount > 1) clock.setTimer(() => sendClicks(clickCount - 1), ITAG_CLICK_GAP_MS);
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
    characteristics: [...MODEL_CHARACTERISTICS[model], ...(batteryPercent === undefined ? [] : [BATTERY_LEVEL])],
    state,
    listeners,
    receivedBytes: [],
    sendPress(kind) {
      if (model === 'iTag') sendClicks(ITAG_CLICK_COUNTS[kind]);
      else encodeUartPress(kind).forEach(sendBytes);
    },
    sendBytes,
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
