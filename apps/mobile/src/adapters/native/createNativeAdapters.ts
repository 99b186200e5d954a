import { systemClock } from '@table-tennis/client';
import { randomUUID } from 'expo-crypto';
import type { AppAdapters } from '../appAdapters';
import { createNativeBackgroundScoring } from './backgroundScoring';
import { createNativeBilling } from './billing';
import { createNativeBluetooth } from './bluetooth';
import { createNativeCamera } from './camera';
import { createNativeDatePicker } from './datePicker';
import { createNativeLocation } from './location';
import { createNativeMap } from './map';
import { createNativePush } from './push';
import { createNativeSharing } from './sharing';
import { createNativeSignInProviders } from './signInProviders';
import { createNativeSpeech } from './speech';
import { createNativeWatch } from './watch';
import { createNativeSecureStorage, createNativeStorage } from './storage';
import {
  createNativeAppState,
  createNativeDisplay,
  createNativeExternalLinks,
  createNativeHaptics,
  createNativeNetworkStatus,
  getNativeDeviceLocale,
} from './system';

export function createNativeAdapters(apiBaseUrl: string): AppAdapters {
  return {
    apiBaseUrl,
    fetch: (request) => fetch(request),
    WebSocket,
    generateId: () => randomUUID().toLowerCase(),
    storage: createNativeStorage(),
    secureStorage: createNativeSecureStorage(),
    getDeviceLocale: getNativeDeviceLocale,
    clock: systemClock,
    network: createNativeNetworkStatus(),
    appState: createNativeAppState(),
    display: createNativeDisplay(),
    externalLinks: createNativeExternalLinks(),
    haptics: createNativeHaptics(),
    backgroundScoring: createNativeBackgroundScoring(),
    billing: createNativeBilling(),
    bluetooth: createNativeBluetooth(),
    camera: createNativeCamera(),
    datePicker: createNativeDatePicker(),
    location: createNativeLocation(),
    map: createNativeMap(),
    push: createNativePush(),
    sharing: createNativeSharing(),
    signInProviders: createNativeSignInProviders(),
    speech: createNativeSpeech(),
    watch: createNativeWatch(),
  };
}
