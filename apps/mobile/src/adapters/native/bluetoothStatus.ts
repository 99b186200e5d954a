import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import { createStore } from 'zustand/vanilla';
import type { BluetoothAdapter, BluetoothStatus } from '../bluetooth';

const ANDROID_12_API_LEVEL = 31;
// With this key, iOS relaunches the app for a button after it has ended the app to free memory.
const RESTORE_IDENTIFIER_KEY = 'scoring-buttons';

const STATUSES: Record<BleState, BluetoothStatus> = {
  [BleState.Unknown]: 'unknown',
  [BleState.Resetting]: 'unknown',
  [BleState.Unsupported]: 'unsupported',
  [BleState.Unauthorized]: 'denied',
  [BleState.On]: 'on',
  [BleState.Off]: 'off',
  [BleState.TurningOn]: 'off',
  [BleState.TurningOff]: 'off',
};

async function hasConnectPermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return true;
  return PermissionsAndroid.check('android.permission.BLUETOOTH_CONNECT');
}

/** Before Android 12, a scan needs the location permission. */
async function requestAndroidScanPermission(apiLevel: number): Promise<boolean> {
  const results = await PermissionsAndroid.requestMultiple(
    apiLevel < ANDROID_12_API_LEVEL
      ? ['android.permission.ACCESS_FINE_LOCATION']
      : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'],
  );
  return Object.values(results).every((result) => result === 'granted');
}

export function createNativeBluetoothStatus(): Pick<
  BluetoothAdapter,
  'status' | 'startBluetooth' | 'requestScanPermission'
> {
  const status = createStore<BluetoothStatus>(() => 'unknown');
  let radioState = BleState.Unknown;
  let isStarted = false;

  async function updateStatus(): Promise<void> {
    status.setState((await hasConnectPermission()) ? STATUSES[radioState] : 'denied');
  }

  function setRadioState(state: BleState): void {
    radioState = state;
    void updateStatus();
  }

  function startBluetooth(): void {
    if (isStarted) return;
    isStarted = true;
    BleManager.onDidUpdateState(({ state }) => setRadioState(state));
    // Android sends no event when the permission is granted in the system's settings.
    AppState.addEventListener('change', () => void updateStatus());
    // checkState reports through onDidUpdateState. start rejects on a phone without Bluetooth.
    BleManager.start({ showAlert: false, restoreIdentifierKey: RESTORE_IDENTIFIER_KEY })
      .then(() => BleManager.checkState())
      .catch(() => setRadioState(BleState.Unsupported));
  }

  return {
    status,
    startBluetooth,
    async requestScanPermission() {
      const isGranted = Platform.OS !== 'android' || (await requestAndroidScanPermission(Platform.Version));
      startBluetooth();
      await updateStatus();
      return isGranted;
    },
  };
}
