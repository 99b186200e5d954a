import { getRetryDelayMs, type CancelTimer } from '@table-tennis/client';
import type { ButtonDecoder, ButtonPress } from './buttonDecoder';
import type { ButtonLink } from './buttonLink';
import { BATTERY_LEVEL, decodeBatteryPercent, PROTOCOLS, type ProtocolName } from './buttonProtocols';
import { scanForButton, subscribeToPresses } from './connectionSteps';

/** iOS suspends the app about 10 s after a Bluetooth event, and a retry that has not started by then never does. */
export const MAX_RETRY_DELAY_MS = 4_000;
/** The Bluetooth adapter's operations have no timeout. */
export const SUBSCRIPTION_TIMEOUT_MS = 20_000;

export type ConnectionEvent =
  | { type: 'connected'; protocol: ProtocolName }
  | { type: 'disconnected' }
  | { type: 'incompatible' }
  | { type: 'battery'; batteryPercent: number }
  | { type: 'press'; press: ButtonPress; sendResult: (isCounted: boolean) => void };

export type ButtonConnection = { close: () => void };

/** One attempt to connect, and the connection that results from it. */
type Attempt = { isConnected: boolean };

/** Keeps one button connected and subscribed whenever Bluetooth is on, until it is closed. */
export function openButtonConnection(link: ButtonLink, onEvent: (event: ConnectionEvent) => void): ButtonConnection {
  const { bluetooth, clock, peripheralId } = link;
  let currentAttempt: Attempt | null = null;
  let decoder: ButtonDecoder | null = null;
  let failureCount = 0;
  let cancelRetry: CancelTimer | undefined;
  let cancelTimeout: CancelTimer | undefined;

  function reportBatteryLevel(bytes: number[]): void {
    const batteryPercent = decodeBatteryPercent(bytes);
    if (batteryPercent !== null) onEvent({ type: 'battery', batteryPercent });
  }

  /**
   * Does not wait for an attempt: when a press relaunches the app, iOS delivers it on the restored connection
   * first.
   */
  function handleNotification(uuid: string, bytes: number[]): void {
    if (uuid === BATTERY_LEVEL.uuid) return reportBatteryLevel(bytes);
    const protocol = Object.values(PROTOCOLS).find(({ characteristic }) => characteristic.uuid === uuid);
    if (protocol === undefined) return;

    // A button may lack the characteristic for results, so a failed write is ignored.
    const sendResult = (isCounted: boolean): void =>
      void protocol.sendPressResult(link, isCounted).catch(() => undefined);
    decoder ??= protocol.createDecoder(clock, (press) => onEvent({ type: 'press', press, sendResult }));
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
    if (!bluetooth.isPeripheralCached(peripheralId)) await scanForButton(link);
    if (attempt !== currentAttempt) return;

    // A background attempt on an uncached peripheral might never end, and then no further scan would run.
    const isBackgroundAttempt = failureCount > 0 && bluetooth.isPeripheralCached(peripheralId);
    await bluetooth.connectPeripheral(peripheralId, isBackgroundAttempt ? 'background' : 'direct');
    if (attempt !== currentAttempt) return;

    cancelTimeout = clock.setTimer(() => failAttempt(attempt), SUBSCRIPTION_TIMEOUT_MS);
    const subscription = await subscribeToPresses(link);
    if (attempt !== currentAttempt) return;
    cancelTimeout();
    if (subscription === null) {
      onEvent({ type: 'incompatible' });
      return failAttempt(attempt);
    }

    attempt.isConnected = true;
    failureCount = 0;
    onEvent({ type: 'connected', protocol: subscription.protocol });
    if (subscription.hasBatteryLevel) await observeBatteryLevel();
  }

  function startAttempt(): void {
    if (currentAttempt !== null || bluetooth.status.getState() !== 'on') return;
    const attempt: Attempt = { isConnected: false };
    currentAttempt = attempt;
    runAttempt(attempt).catch(() => failAttempt(attempt));
  }

  function failAttempt(attempt: Attempt): void {
    if (attempt !== currentAttempt) return;
    endAttempt();
    bluetooth.disconnectPeripheral(peripheralId);
    failureCount += 1;
    cancelRetry = clock.setTimer(startAttempt, Math.min(getRetryDelayMs(failureCount), MAX_RETRY_DELAY_MS));
  }

  function endAttempt(): void {
    const attempt = currentAttempt;
    currentAttempt = null;
    cancelRetry?.();
    cancelTimeout?.();
    decoder?.close();
    decoder = null;
    if (attempt?.isConnected) onEvent({ type: 'disconnected' });
  }

  const stopObservingStatus = bluetooth.status.subscribe((status) => (status === 'on' ? startAttempt() : endAttempt()));
  const removeListener = bluetooth.addPeripheralListener(peripheralId, {
    onNotification: handleNotification,
    onDisconnect() {
      // An attempt in progress needs no handling, because its pending operation rejects on a disconnect.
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
