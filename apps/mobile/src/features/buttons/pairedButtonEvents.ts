import type { MatchStore } from '@table-tennis/client';
import { isBatteryLow } from '../devices/battery';
import type { DeviceRegistry } from '../devices/deviceRegistry';
import type { ConnectionEvent } from './buttonConnection';
import type { ButtonPress } from './buttonDecoder';
import type { ButtonPairing } from './buttonPairings';
import { recordButtonPress, type PressResult } from './recordButtonPress';

type PressFailure = Exclude<PressResult, 'recorded' | 'duplicate'> | 'storageError';

/** What the player must be told about a paired button. */
export type ButtonNotice = { type: 'disconnected' | 'reconnected' | 'lowBattery' | PressFailure; buttonName: string };

export type PairedButtonContext = {
  userId: string;
  matchStore: Pick<MatchStore, 'getCurrentMatch' | 'recordInput'>;
  deviceRegistry: DeviceRegistry;
  onNotice: (notice: ButtonNotice) => void;
};

/** Returns the function that applies a paired button's events to the match and the device registry. It never throws. */
export function createPairedButtonHandler(
  context: PairedButtonContext,
): (pairing: ButtonPairing, event: ConnectionEvent) => void {
  const { deviceRegistry, onNotice } = context;
  const disconnectedDeviceIds = new Set<string>();
  const lowBatteryDeviceIds = new Set<string>();

  function reportNotice(deviceId: string, type: ButtonNotice['type']): void {
    const device = deviceRegistry.devices.getState().find(({ id }) => id === deviceId);
    if (device !== undefined) onNotice({ type, buttonName: device.name });
  }

  /** Returns null if the press was counted. */
  function recordPress(pairing: ButtonPairing, press: ButtonPress): PressFailure | null {
    try {
      const result = recordButtonPress(context, pairing, press);
      return result === 'recorded' || result === 'duplicate' ? null : result;
    } catch (error) {
      console.error(error);
      return 'storageError';
    }
  }

  return (pairing, event) => {
    const { deviceId } = pairing;
    if (event.type === 'press') {
      const failure = recordPress(pairing, event.press);
      event.sendResult(failure === null);
      if (failure !== null) reportNotice(deviceId, failure);
    }
    if (event.type === 'connected' && disconnectedDeviceIds.delete(deviceId)) reportNotice(deviceId, 'reconnected');
    if (event.type === 'disconnected') {
      disconnectedDeviceIds.add(deviceId);
      lowBatteryDeviceIds.delete(deviceId);
      reportNotice(deviceId, 'disconnected');
    }
    // A coin cell's reading varies around the threshold, so it is reported once per connection.
    if (event.type === 'battery' && isBatteryLow(event.batteryPercent) && !lowBatteryDeviceIds.has(deviceId)) {
      lowBatteryDeviceIds.add(deviceId);
      reportNotice(deviceId, 'lowBattery');
    }

    try {
      deviceRegistry.updateLastSeen(deviceId, event.type === 'battery' ? event.batteryPercent : undefined);
    } catch (error) {
      // A full storage must not end the connection.
      console.warn(error);
    }
  };
}
