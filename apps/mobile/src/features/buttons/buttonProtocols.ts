import type { Clock } from '@table-tennis/client';
import type { DiscoveredCharacteristic, GattCharacteristic } from '../../adapters/bluetooth';
import type { ButtonDecoder, ButtonPress } from './buttonDecoder';
import { ALERT_LEVEL, sendITagPressResult, sendUartPressResult, UART_RX } from './buttonFeedback';
import type { ButtonLink } from './buttonLink';
import { createITagDecoder } from './iTagDecoder';
import { createUartDecoder } from './uartDecoder';

export const PROTOCOL_NAMES = ['uart', 'iTag'] as const;
export type ProtocolName = (typeof PROTOCOL_NAMES)[number];

type ButtonProtocol = {
  characteristic: GattCharacteristic;
  createDecoder: (clock: Clock, onPress: (press: ButtonPress) => void) => ButtonDecoder;
  sendPressResult: (link: ButtonLink, isCounted: boolean) => Promise<void>;
};

const UART_TX: GattCharacteristic = { serviceUuid: UART_RX.serviceUuid, uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e' };
const ITAG_CLICK: GattCharacteristic = { serviceUuid: 'ffe0', uuid: 'ffe1' };
export const BATTERY_LEVEL: GattCharacteristic = { serviceUuid: '180f', uuid: '2a19' };

export const PROTOCOLS: Record<ProtocolName, ButtonProtocol> = {
  uart: { characteristic: UART_TX, createDecoder: createUartDecoder, sendPressResult: sendUartPressResult },
  iTag: { characteristic: ITAG_CLICK, createDecoder: createITagDecoder, sendPressResult: sendITagPressResult },
};

export const SCANNED_SERVICE_UUIDS = [
  ...PROTOCOL_NAMES.map((name) => PROTOCOLS[name].characteristic.serviceUuid),
  // A key finder may advertise only this service, and list its button's service after connecting.
  ALERT_LEVEL.serviceUuid,
];

export function findCharacteristic(
  characteristics: DiscoveredCharacteristic[],
  expected: GattCharacteristic,
): DiscoveredCharacteristic | undefined {
  return characteristics.find(
    ({ serviceUuid, uuid }) => serviceUuid === expected.serviceUuid && uuid === expected.uuid,
  );
}

/** Returns null for anything but one byte from 0 to 100. */
export function decodeBatteryPercent(bytes: readonly number[]): number | null {
  const [percent] = bytes;
  return bytes.length === 1 && percent !== undefined && percent <= 100 ? percent : null;
}
