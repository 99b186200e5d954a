import './polyfills';
import '@fontsource/barlow-condensed/600.css';
import '@fontsource/barlow-condensed/700.css';
import '@fontsource/inter/500.css';
import './base.css';
import { darkColors, lightColors } from '@table-tennis/theme';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { createBrowserHost, getBrowserLanguage } from './browserHost';
import { keepDisplayAwake } from './display';
import { createScreenSession } from './runtime/screenSession';
import { fetchIsUpdateAvailable, scheduleCrashReload, startUpdateChecks, type ReloadOptions } from './updates';

const rootElement = document.getElementById('root');
if (rootElement === null) throw new Error('index.html has no element with id root');
const colors = { ...darkColors, poster: lightColors.hero };
for (const [name, color] of Object.entries(colors)) document.documentElement.style.setProperty(`--${name}`, color);

const host = createBrowserHost();
const session = createScreenSession(host);
const reloadOptions: ReloadOptions = {
  clock: host.clock,
  fetchIsUpdateAvailable: () => fetchIsUpdateAvailable(import.meta.env.BASE_URL, import.meta.url),
  reloadPage: () => location.reload(),
};

for (const eventName of ['online', 'offline']) {
  window.addEventListener(eventName, () => session.state.getState().runtime?.reconnectSocket());
}
keepDisplayAwake();
startUpdateChecks({ ...reloadOptions, isIdle: () => session.state.getState().runtime?.isIdle() ?? false });

createRoot(rootElement, {
  onUncaughtError(error) {
    console.error(error);
    scheduleCrashReload(reloadOptions);
  },
}).render(<App session={session} browserLanguage={getBrowserLanguage()} />);
