import { createScopedStorage, systemClock, type KeyValueStorage } from '@table-tennis/client';
import { LANGUAGES, type Language } from '@table-tennis/contract';
import type { ScreenHost } from './runtime/screenRuntime';

const browserStorage: KeyValueStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

/** crypto.randomUUID is missing on plain HTTP, which a club may use in its own network. */
function generateEventId(): string {
  return Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createBrowserHost(): ScreenHost {
  // One computer can drive several displays: each value of `?display=` is paired separately.
  const displayName = new URLSearchParams(location.search).get('display') ?? '1';
  return {
    baseUrl: location.origin,
    fetch: (request) => fetch(request),
    WebSocket,
    storage: createScopedStorage(browserStorage, `display.${displayName}`),
    clock: systemClock,
    generateEventId,
  };
}

export function getBrowserLanguage(): Language {
  const supportedLanguages = navigator.languages.flatMap((tag) =>
    LANGUAGES.filter((language) => tag.split('-')[0] === language),
  );
  return supportedLanguages[0] ?? 'en';
}
