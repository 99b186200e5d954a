import { sendUartReady, UART_RX } from './buttonFeedback';
import type { ButtonLink } from './buttonLink';
import {
  BATTERY_LEVEL,
  findCharacteristic,
  PROTOCOL_NAMES,
  PROTOCOLS,
  SCANNED_SERVICE_UUIDS,
  type ProtocolName,
} from './buttonProtocols';

const SCAN_TIMEOUT_MS = 5_000;

type Subscription = { protocol: ProtocolName; hasBatteryLevel: boolean };

/** Resolves when the button has been found, or after `SCAN_TIMEOUT_MS`. */
export async function scanForButton({ bluetooth, clock, peripheralId }: ButtonLink): Promise<void> {
  const stopFunctions: (() => void)[] = [];
  await new Promise<void>((resolve) => {
    stopFunctions.push(
      clock.setTimer(resolve, SCAN_TIMEOUT_MS),
      bluetooth.startScan(SCANNED_SERVICE_UUIDS, ({ id }) => {
        if (id === peripheralId) resolve();
      }),
    );
  });
  for (const stop of stopFunctions) stop();
}

/** Subscribes to the presses of a connected peripheral. Resolves to null if it has no protocol's characteristic. */
export async function subscribeToPresses(link: ButtonLink): Promise<Subscription | null> {
  const { bluetooth, peripheralId } = link;
  const characteristics = await bluetooth.discoverCharacteristics(peripheralId);

  for (const protocol of PROTOCOL_NAMES) {
    const characteristic = findCharacteristic(characteristics, PROTOCOLS[protocol].characteristic);
    if (characteristic === undefined) continue;

    const subscriptionRequest = bluetooth.startNotifications(peripheralId, characteristic);
    if (characteristic.hasClientConfiguration) {
      await subscriptionRequest;
    } else {
      // Many iTags lack the descriptor and always notify. The request fails, but only after it has enabled reception.
      subscriptionRequest.catch(() => undefined);
    }

    if (findCharacteristic(characteristics, UART_RX) !== undefined) await sendUartReady(link);
    return { protocol, hasBatteryLevel: findCharacteristic(characteristics, BATTERY_LEVEL) !== undefined };
  }
  return null;
}
