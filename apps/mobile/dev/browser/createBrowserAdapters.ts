import { createScopedStorage, type KeyValueStorage } from '@table-tennis/client';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';

const browserStorage: KeyValueStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

export function createBrowserAdapters(apiBaseUrl: string): FakeAdapters {
  const adapters = createFakeAdapters({
    apiBaseUrl,
    fetch: (request) => fetch(request),
    WebSocket,
    generateId: () => crypto.randomUUID(),
    storage: createScopedStorage(browserStorage, 'app'),
    secureStorage: createScopedStorage(browserStorage, 'secure'),
    getDeviceLocale: () => ({
      languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
      countryCode: new Intl.Locale(navigator.language).region ?? null,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
  });

  adapters.network.setState({ isOnline: navigator.onLine });
  window.addEventListener('online', () => adapters.network.setState({ isOnline: true }));
  window.addEventListener('offline', () => adapters.network.setState({ isOnline: false }));
  return adapters;
}
