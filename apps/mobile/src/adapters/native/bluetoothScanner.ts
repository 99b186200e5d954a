import { Platform } from 'react-native';
import BleManager, { BleScanMode } from 'react-native-ble-manager';
import type { BluetoothAdapter } from '../bluetooth';

// Ends a scan whose caller's timer has stopped in the background.
const MAX_SCAN_SECONDS = 30;

export function createNativeBluetoothScanner(
  status: BluetoothAdapter['status'],
): Pick<BluetoothAdapter, 'startScan' | 'isPeripheralCached'> {
  const scannedPeripheralIds = new Set<string>();
  let activeScanCount = 0;
  status.subscribe(() => scannedPeripheralIds.clear());

  return {
    isPeripheralCached: (peripheralId) => Platform.OS !== 'android' || scannedPeripheralIds.has(peripheralId),
    startScan(serviceUuids, onDiscover) {
      const subscription = BleManager.onDiscoverPeripheral(({ id, name, rssi, advertising }) => {
        scannedPeripheralIds.add(id);
        onDiscover({ id, name: advertising.localName ?? name ?? null, rssi });
      });
      activeScanCount += 1;
      const options = { serviceUUIDs: serviceUuids, scanMode: BleScanMode.LowLatency, seconds: MAX_SCAN_SECONDS };
      BleManager.scan(options).catch(console.warn);

      return () => {
        subscription.remove();
        activeScanCount -= 1;
        // The library runs one scan for all callers.
        if (activeScanCount === 0) BleManager.stopScan().catch(console.warn);
      };
    },
  };
}
