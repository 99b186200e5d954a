import type { Clock, Fetch, KeyValueStorage, ReadonlyStore, WebSocketConstructor } from '@table-tennis/client';
import type { BackgroundScoringAdapter } from './backgroundScoring';
import type { Billing } from './billing';
import type { BluetoothAdapter } from './bluetooth';
import type { CameraAdapter } from './camera';
import type { DatePickerAdapter } from './datePicker';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { PushAdapter } from './push';
import type { SharingAdapter } from './sharing';
import type { SignInProviders } from './signInProviders';
import type { SpeechAdapter } from './speech';
import type { WatchAdapter } from './watch';
import type { DeviceLocale, Display, ExternalLinks, Haptics } from './system';

export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

/** The adapters that have a real implementation on every host: a phone, the browser preview and the tests. */
export type HostAdapters = {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  fetch: Fetch;
  WebSocket: WebSocketConstructor;
  /** Returns a new lower-case UUID. */
  generateId: () => string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  getDeviceLocale: () => DeviceLocale;
};

/** Every device and outside service. The entry point passes them to `registerApp`. */
export type AppAdapters = HostAdapters & {
  clock: Clock;
  network: ReadonlyStore<{ isOnline: boolean }>;
  appState: ReadonlyStore<{ isInForeground: boolean }>;
  display: Display;
  externalLinks: ExternalLinks;
  haptics: Haptics;
  backgroundScoring: BackgroundScoringAdapter;
  billing: Billing;
  bluetooth: BluetoothAdapter;
  camera: CameraAdapter;
  datePicker: DatePickerAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  push: PushAdapter;
  sharing: SharingAdapter;
  signInProviders: SignInProviders;
  speech: SpeechAdapter;
  watch: WatchAdapter;
};
