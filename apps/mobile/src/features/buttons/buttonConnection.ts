import { getRetryDelayMs, type CancelTimer } from '@table-tennis/client';
import type { AppAdapters } from '../../adapters/appAdapters';
import type { ButtonDecoder, ButtonPress } from './buttonDecoder';
import {
  BATTERY_LEVEL,
  decodeBatteryPercent,
  findProtocolName,
  hasCharacteristic,
  PROTOCOLS,
  type ProtocolName,
} from './buttonProtocols';

export type ConnectionEvent =
  | { type: 'connected'; protocol: ProtocolName }
  | { type: 'disconnected' }
  | { type: 'incompatible' }
  | { type: 'battery'; batteryPercent: number }
  | { type: 'press'; press: ButtonPress };

export type ButtonConnection = { close: () => void };

/** One attempt to connect, and the connection that results from it. */
type Attempt = { isConnected: boolean };

/** Keeps one button connected and subscribed whenever Bluetooth is on, until it is closed. */
export function openButtonConnection(
  { bluetooth, clock }: Pick<AppAdapters, 'bluetooth' | 'clock'>,
  peripheralId: string,
  onEvent: (event: ConnectionEvent) => void,
): ButtonConnection {
  let currentAttempt: Attempt | null = null;
  let decoder: ButtonDecoder | null = null;
  let failureCount = 0;
  let cancelRetry: CancelTimer | undefined;

  function reportBatteryLevel(bytes: number[]): void {
    const batteryPercent = decodeBatteryPercent(bytes);
    if (batteryPercent !== null) onEvent({ type: 'battery', batteryPercent });
  }

  /** Does not wait for an attempt: when a press relaunches the app, iOS delivers it on the restored connection first. */
  function handleNotification(uuid: string, bytes: number[]): void {
    if (uuid === BATTERY_LEVEL.uuid) return reportBatteryLevel(bytes);
    const protocol = Object.values(PROTOCOLS).find(({ characteristic }) => characteristic.uuid === uuid);
    if (protocol === undefined) return;
    decoder ??= protocol.createDecoder(clock, (press) => onEvent({ type: 'press', press }));
    decoder.decodeNotification(bytes);
  }

  async function observeBatteryLevel(): Promise<void> {
    try {
      reportBatteryLevel(await bluetooth.readValue(peripheralId, BATTERY_LEVEL));
      await bluetooth.startNotifications(peripheralId, BATTERY_LEVEL);
    } catch {
      // Notifications are optional in the battery service, and the button scores without them.
    }
  }

  async function runAttempt(attempt: Attempt): Promise<void> {
    const characteristics = await bluetooth.connectPeripheral(
      peripheralId,
      failureCount === 0 ? 'direct' : 'background',
    );
    if (attempt !== currentAttempt) return;
    const protocol = findProtocolName(characteristics);
    if (protocol === undefined) {
      onEvent({ type: 'incompatible' });
      throw new Error(`peripheralId ${peripheralId} has no button characteristic`);
    }

    await bluetooth.startNotifications(peripheralId, PROTOCOLS[protocol].characteristic);
    if (attempt !== currentAttempt) return;

    attempt.isConnected = true;
    failureCount = 0;
    onEvent({ type: 'connected', protocol });
    if (hasCharacteristic(characteristics, BATTERY_LEVEL)) await observeBatteryLevel();
  }

  function startAttempt(): void {
    if (currentAttempt !== null || bluetooth.status.getState() !== 'on') return;
    const attempt: Attempt = { isConnected: false };
    currentAttempt = attempt;
    runAttempt(attempt).catch(() => {
      if (attempt !== currentAttempt) return;
      endAttempt();
      bluetooth.disconnectPeripheral(peripheralId);
      failureCount += 1;
      cancelRetry = clock.setTimer(startAttempt, getRetryDelayMs(failureCount));
    });
  }

  function endAttempt(): void {
    const attempt = currentAttempt;
    currentAttempt = null;
    cancelRetry?.();
    decoder?.close();
    decoder = null;
    if (attempt?.isConnected) onEvent({ type: 'disconnected' });
  }

  const stopObservingStatus = bluetooth.status.subscribe((status) => (status === 'on' ? startAttempt() : endAttempt()));
  const removeListener = bluetooth.addPeripheralListener(peripheralId, {
    onNotification: handleNotification,
    onDisconnect() {
      // An attempt in progress learns of the disconnect from its rejected operation.
      if (!currentAttempt?.isConnected) return;
      endAttempt();
      // Without a delay, because iOS suspends the app soon and keeps only an attempt that is already pending.
      startAttempt();
    },
  });
  bluetooth.startBluetooth();
  startAttempt();

  return {
    close() {
      stopObservingStatus();
      removeListener();
      endAttempt();
      bluetooth.disconnectPeripheral(peripheralId);
    },
  };
}
