import type { ReadonlyStore } from '@table-tennis/client';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, Linking } from 'react-native';
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import { createStore } from 'zustand/vanilla';
import type { DeviceLocale, Display, ExternalLinks, HapticIntent, Haptics } from '../system';

const FEEDBACK_TYPES: Record<HapticIntent, HapticFeedbackTypes> = {
  point: HapticFeedbackTypes.impactMedium,
  undo: HapticFeedbackTypes.notificationWarning,
  gameEnd: HapticFeedbackTypes.notificationSuccess,
  selection: HapticFeedbackTypes.selection,
};

export function createNativeHaptics(): Haptics {
  return { playFeedback: (intent) => trigger(FEEDBACK_TYPES[intent]) };
}

export function createNativeDisplay(): Display {
  let requestCount = 0;

  function setRequestCount(count: number): void {
    requestCount = count;
    lockAsync(count > 0 ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP).catch(console.warn);
    (count > 0 ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(console.warn);
  }

  // On Android these calls need an activity, which does not exist when a watch or a button starts the app.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') setRequestCount(requestCount);
  });
  if (AppState.currentState === 'active') setRequestCount(0);

  return {
    enterScoreboardMode() {
      setRequestCount(requestCount + 1);
      return () => setRequestCount(requestCount - 1);
    },
  };
}

export function createNativeExternalLinks(): ExternalLinks {
  return {
    openUrl: (url) => void Linking.openURL(url).catch(console.warn),
    openSystemSettings: () => void Linking.openSettings().catch(console.warn),
  };
}

export function createNativeNetworkStatus(): ReadonlyStore<{ isOnline: boolean }> {
  const store = createStore(() => ({ isOnline: true }));
  // isInternetReachable is not used, because a club may run the server in its own network.
  const updateStore = ({ isConnected }: NetworkState): void => store.setState({ isOnline: isConnected !== false });
  addNetworkStateListener(updateStore);
  getNetworkStateAsync().then(updateStore, console.warn);
  return store;
}

export function createNativeAppState(): ReadonlyStore<{ isInForeground: boolean }> {
  const store = createStore(() => ({ isInForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (state) => store.setState({ isInForeground: state !== 'background' }));
  return store;
}

export function getNativeDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    countryCode: locales[0].regionCode,
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}
