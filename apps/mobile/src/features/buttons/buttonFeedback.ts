import type { GattCharacteristic } from '../../adapters/bluetooth';
import type { ButtonLink } from './buttonLink';

export const UART_RX: GattCharacteristic = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  uuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
};
const UART_MESSAGES = { ready: 'R', counted: 'C', notCounted: 'N' };

/** Part of the Immediate Alert service. */
export const ALERT_LEVEL: GattCharacteristic = { serviceUuid: '1802', uuid: '2a06' };
const NO_ALERT = 0;
const HIGH_ALERT = 2;
const ALERT_DELAY_MS = 100;
const MAX_ALERT_DELAY_MS = 2_000;
const ALERT_DURATION_MS = 1_000;

function sendUartMessage({ bluetooth, peripheralId }: ButtonLink, message: string): Promise<void> {
  return bluetooth.writeValue(peripheralId, UART_RX, [message.charCodeAt(0)]);
}

/** Signals that the app has subscribed. Until then the button sends no press and blinks red. */
export function sendUartReady(link: ButtonLink): Promise<void> {
  return sendUartMessage(link, UART_MESSAGES.ready);
}

/** The button blinks green or red. */
export function sendUartPressResult(link: ButtonLink, isCounted: boolean): Promise<void> {
  return sendUartMessage(link, isCounted ? UART_MESSAGES.counted : UART_MESSAGES.notCounted);
}

/** The tag sounds its alarm for a press that was not counted. */
export async function sendITagPressResult(link: ButtonLink, isCounted: boolean): Promise<void> {
  if (isCounted) return;
  const { bluetooth, clock, peripheralId } = link;
  const waitForTimer = (delayMs: number): Promise<void> => new Promise((resolve) => clock.setTimer(resolve, delayMs));

  // Only a timer ends the alarm, so it must not start while timers are stopped, as on Android outside a match.
  const requestedAtMs = clock.getNowMs();
  await waitForTimer(ALERT_DELAY_MS);
  if (clock.getNowMs() - requestedAtMs > MAX_ALERT_DELAY_MS) return;

  await bluetooth.writeValueWithoutResponse(peripheralId, ALERT_LEVEL, [HIGH_ALERT]);
  await waitForTimer(ALERT_DURATION_MS);
  await bluetooth.writeValueWithoutResponse(peripheralId, ALERT_LEVEL, [NO_ALERT]);
}
