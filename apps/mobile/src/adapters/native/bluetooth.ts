import BleManager from 'react-native-ble-manager';
import type { BluetoothAdapter } from '../bluetooth';
import { createNativeBluetoothScanner } from './bluetoothScanner';
import { createNativeBluetoothStatus } from './bluetoothStatus';

const BASE_UUID_PATTERN = /^0000([0-9a-f]{4})-0000-1000-8000-00805f9b34fb$/;
const CLIENT_CONFIGURATION_UUID = '2902';

/** Android reports a notification's 16-bit UUID in its 128-bit form. */
function normalizeUuid(uuid: string): string {
  return uuid.toLowerCase().replace(BASE_UUID_PATTERN, '$1');
}

export function createNativeBluetooth(): BluetoothAdapter {
  const bluetoothStatus = createNativeBluetoothStatus();
  let previousDiscovery: Promise<unknown> = Promise.resolve();
  // A reset of the radio can leave a discovery unsettled.
  bluetoothStatus.status.subscribe(() => {
    previousDiscovery = Promise.resolve();
  });

  return {
    ...bluetoothStatus,
    ...createNativeBluetoothScanner(bluetoothStatus.status),
    connectPeripheral: (peripheralId, mode) => BleManager.connect(peripheralId, { autoconnect: mode === 'background' }),
    async discoverCharacteristics(peripheralId) {
      // On iOS the library tracks a discovery by service UUID alone, so of two concurrent ones, one may never resolve.
      const discovery = previousDiscovery.then(() => BleManager.retrieveServices(peripheralId));
      previousDiscovery = discovery.catch(() => undefined);

      const { characteristics = [] } = await discovery;
      return characteristics.map(({ service, characteristic, descriptors = [] }) => ({
        serviceUuid: normalizeUuid(service),
        uuid: normalizeUuid(characteristic),
        hasClientConfiguration: descriptors.some(({ uuid }) => normalizeUuid(uuid) === CLIENT_CONFIGURATION_UUID),
      }));
    },
    // This rejects only for a peripheralId that the library has not cached, which therefore has no connection.
    disconnectPeripheral: (peripheralId) => void BleManager.disconnect(peripheralId).catch(() => undefined),
    startNotifications: (peripheralId, { serviceUuid, uuid }) =>
      BleManager.startNotification(peripheralId, serviceUuid, uuid),
    readValue: (peripheralId, { serviceUuid, uuid }) => BleManager.read(peripheralId, serviceUuid, uuid),
    writeValue: (peripheralId, { serviceUuid, uuid }, bytes) =>
      BleManager.write(peripheralId, serviceUuid, uuid, bytes),
    writeValueWithoutResponse: (peripheralId, { serviceUuid, uuid }, bytes) =>
      BleManager.writeWithoutResponse(peripheralId, serviceUuid, uuid, bytes),
    addPeripheralListener(peripheralId, listener) {
      const valueSubscription = BleManager.onDidUpdateValueForCharacteristic(
        ({ peripheral, characteristic, value }) => {
          if (peripheral === peripheralId) listener.onNotification(normalizeUuid(characteristic), value);
        },
      );
      const disconnectSubscription = BleManager.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === peripheralId) listener.onDisconnect();
      });
      return () => {
        valueSubscription.remove();
        disconnectSubscription.remove();
      };
    },
  };
}
