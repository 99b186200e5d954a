import { registerApp } from '../../src/registerApp';
import type { AppRuntime } from '../../src/runtime/appRuntime';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { createBrowserAdapters } from './createBrowserAdapters';
import { mountDevicePanel } from './mountDevicePanel';

declare global {
  interface Window {
    /** Set by a browser test before the page loads. */
    previewApiUrl?: string;
    /** Lets a browser test, or a developer in the console, control the fakes. */
    preview: { adapters: FakeAdapters; runtime: AppRuntime };
  }
}

// On a phone, text can shrink below its longest word, and a focused field has no outline.
const styleElement = document.createElement('style');
styleElement.textContent = ':where([dir="auto"], input, textarea) { min-width: 0; outline: none }';
document.head.append(styleElement);

const adapters = createBrowserAdapters(window.previewApiUrl ?? `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`);
mountDevicePanel(adapters);
window.preview = { adapters, runtime: registerApp(adapters) };
