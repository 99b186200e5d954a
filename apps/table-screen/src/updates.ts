import type { Clock } from '@table-tennis/client';
import * as v from 'valibot';

export const UPDATE_CHECK_INTERVAL_MS = 5 * 60_000;
export const CRASH_RELOAD_DELAY_MS = 10_000;

const BuildManifestSchema = v.object({ 'index.html': v.object({ file: v.string() }) });

export type ReloadOptions = {
  clock: Clock;
  /** Rejects if the server is unreachable. */
  fetchIsUpdateAvailable: () => Promise<boolean>;
  reloadPage: () => void;
};

/** Compares the running script with the one that the server offers. Each has its content hash in its name. */
export async function fetchIsUpdateAvailable(basePath: string, runningScriptUrl: string): Promise<boolean> {
  const response = await fetch(`${basePath}build.json`, { cache: 'no-cache' });
  const manifest = v.parse(BuildManifestSchema, await response.json());
  return !runningScriptUrl.endsWith(manifest['index.html'].file);
}

/** Reloads for a new release, but only while no match is shown and the server has just responded. */
export function startUpdateChecks(options: ReloadOptions & { isIdle: () => boolean }): void {
  async function reloadIfOutdated(): Promise<void> {
    if ((await options.fetchIsUpdateAvailable()) && options.isIdle()) options.reloadPage();
  }

  options.clock.setTimer(() => {
    reloadIfOutdated().catch(console.warn);
    startUpdateChecks(options);
  }, UPDATE_CHECK_INTERVAL_MS);
}

/** Reloads once the server responds. A reload during an outage would end on the browser's error page. */
export function scheduleCrashReload(options: ReloadOptions): void {
  options.clock.setTimer(() => {
    options.fetchIsUpdateAvailable().then(options.reloadPage, () => scheduleCrashReload(options));
  }, CRASH_RELOAD_DELAY_MS);
}
