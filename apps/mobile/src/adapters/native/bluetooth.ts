import BleManager, { BleScanMode } from 'react-native-ble-manager';
import type { BluetoothAdapter } from '../bluetooth';
import { createNativeBluetoothStatus } from './bluetoothStatus';

const BASE_UUID_PATTERN = /^0000([0-9a-f]{4})-0000-1000-8000-00805f9b34fb$/;

/** Android reports a notification's 16-bit UUID in its 128-bit form. */
function normalizeUuid(uuid: string): string {
  return uuid.toLowerCase().replace(BASE_UUID_PATTERN, '$1');
}

export function createNativeBluetooth(): BluetoothAdapter {
  return {
    ...createNativeBluetoothStatus(),
    startScan(serviceUuids, onDiscover) {
      const subscription = BleManager.onDiscoverPeripheral(({ id, name, rssi, advertising }) =>
        onDiscover({ id, name: advertising.localName ?? name ?? null, rssi }),
      );
      BleManager.scan({ serviceUUIDs: serviceUuids, scanMode: BleScanMode.LowLatency }).catch(console.warn);
      return () => {
        subscription.remove();
        BleManager.stopScan().catch(console.warn);
      };
    },
    async connectPeripheral(peripheralId, mode) {
      await BleManager.connect(peripheralId, { autoconnect: mode === 'background' });
      const { characteristics = [] } = await BleManager.retrieveServices(peripheralId);
      return characteristics.map(({ service, characteristic }) => ({
        serviceUuid: normalizeUuid(service),
        uuid: normalizeUuid(characteristic),
      }));
    },
    // This rejects only if the library does not know the peripheral, which then has no connection.
    disconnectPeripheral: (peripheralId) => void BleManager.disconnect(peripheralId).catch(() => undefined),
    startNotifications: (peripheralId, { serviceUuid, uuid }) =>
      BleManager.startNotification(peripheralId, serviceUuid, uuid),
    readValue: (peripheralId, { serviceUuid, uuid }) => BleManager.read(peripheralId, serviceUuid, uuid),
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
