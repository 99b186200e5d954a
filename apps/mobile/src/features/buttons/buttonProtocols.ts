import type { Clock } from '@table-tennis/client';
import type { GattCharacteristic } from '../../adapters/bluetooth';
import type { ButtonDecoder, ButtonPress } from './buttonDecoder';
import { createITagDecoder } from './iTagDecoder';
import { createUartDecoder } from './uartDecoder';

export const PROTOCOL_NAMES = ['uart', 'iTag'] as const;
export type ProtocolName = (typeof PROTOCOL_NAMES)[number];

type ButtonProtocol = {
  characteristic: GattCharacteristic;
  createDecoder: (clock: Clock, onPress: (press: ButtonPress) => void) => ButtonDecoder;
};

export const PROTOCOLS: Record<ProtocolName, ButtonProtocol> = {
  uart: {
    // The TX characteristic of the Nordic UART service.
    characteristic: {
      serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
      uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    },
    createDecoder: createUartDecoder,
  },
  iTag: { characteristic: { serviceUuid: 'ffe0', uuid: 'ffe1' }, createDecoder: createITagDecoder },
};

export const BATTERY_LEVEL: GattCharacteristic = { serviceUuid: '180f', uuid: '2a19' };

// A key finder may advertise only this service, and list its button's service after connecting.
const IMMEDIATE_ALERT_SERVICE_UUID = '1802';

export const SCANNED_SERVICE_UUIDS = [
  ...PROTOCOL_NAMES.map((name) => PROTOCOLS[name].characteristic.serviceUuid),
  IMMEDIATE_ALERT_SERVICE_UUID,
];

export function hasCharacteristic(characteristics: GattCharacteristic[], expected: GattCharacteristic): boolean {
  return characteristics.some(
    ({ serviceUuid, uuid }) => serviceUuid === expected.serviceUuid && uuid === expected.uuid,
  );
}

export function findProtocolName(characteristics: GattCharacteristic[]): ProtocolName | undefined {
  return PROTOCOL_NAMES.find((name) => hasCharacteristic(characteristics, PROTOCOLS[name].characteristic));
}

/** Returns null for anything but one byte from 0 to 100. */
export function decodeBatteryPercent(bytes: readonly number[]): number | null {
  const [percent] = bytes;
  return bytes.length === 1 && percent !== undefined && percent <= 100 ? percent : null;
}
