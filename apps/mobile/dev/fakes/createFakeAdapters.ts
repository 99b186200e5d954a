import { systemClock } from '@table-tennis/client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppAdapters, HostAdapters } from '../../src/adapters/appAdapters';
import { createFakeBackgroundScoring, type FakeBackgroundScoring } from './backgroundScoring';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeBluetooth, type FakeBluetooth } from './bluetooth';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeDatePicker, type FakeDatePicker } from './datePicker';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeMap, type FakeMap } from './map';
import { createFakePush, type FakePush } from './push';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createFakeSignInProviders, type FakeSignInProviders } from './signInProviders';
import { createFakeSpeech, type FakeSpeech } from './speech';
import { createFakeWatch, type FakeWatch } from './watch';
import {
  createFakeDisplay,
  createFakeExternalLinks,
  createFakeHaptics,
  type FakeDisplay,
  type FakeExternalLinks,
  type FakeHaptics,
} from './system';

export type FakeAdapters = AppAdapters & {
  /** While `isOnline` is false, every request fails. */
  network: StoreApi<{ isOnline: boolean }>;
  appState: StoreApi<{ isInForeground: boolean }>;
  display: FakeDisplay;
  externalLinks: FakeExternalLinks;
  haptics: FakeHaptics;
  backgroundScoring: FakeBackgroundScoring;
  billing: FakeBilling;
  bluetooth: FakeBluetooth;
  camera: FakeCamera;
  datePicker: FakeDatePicker;
  location: FakeLocation;
  map: FakeMap;
  push: FakePush;
  sharing: FakeSharing;
  signInProviders: FakeSignInProviders;
  speech: FakeSpeech;
  watch: FakeWatch;
};

/** Fakes every device, for the browser preview and the tests. */
export function createFakeAdapters(host: HostAdapters): FakeAdapters {
  const network = createStore(() => ({ isOnline: true }));
  return {
    ...host,
    fetch: (request) =>
      network.getState().isOnline ? host.fetch(request) : Promise.reject(new TypeError('Network request failed')),
    clock: systemClock,
    network,
    appState: createStore(() => ({ isInForeground: true })),
    display: createFakeDisplay(),
    externalLinks: createFakeExternalLinks(),
    haptics: createFakeHaptics(),
    backgroundScoring: createFakeBackgroundScoring(),
    billing: createFakeBilling(),
    bluetooth: createFakeBluetooth(),
    camera: createFakeCamera(),
    datePicker: createFakeDatePicker(),
    location: createFakeLocation(),
    map: createFakeMap(),
    push: createFakePush(),
    sharing: createFakeSharing(),
    signInProviders: createFakeSignInProviders(),
    speech: createFakeSpeech(),
    watch: createFakeWatch(),
  };
}
