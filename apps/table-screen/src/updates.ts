import type { Clock } from '@table-tennis/client';
import * as v from 'valibot';

export const UPDATE_CHECK_INTERVAL_MS = 5 * 60_000;

const BuildManifestSchema = v.object({ 'index.html': v.object({ file: v.string() }) });

type UpdateOptions = {
  clock: Clock;
  isIdle: () => boolean;
  fetchIsUpdateAvailable: () => Promise<boolean>;
  reloadPage: () => void;
};

/** Compares the running script with the one that the server offers. Each has its content hash in its name. */
export async function fetchIsUpdateAvailable(basePath: string, runningScriptUrl: string): Promise<boolean> {
  const response = await fetch(`${basePath}build.json`, { cache: 'no-cache' });
  const manifest = v.parse(BuildManifestSchema, await response.json());
  return !runningScriptUrl.endsWith(manifest['index.html'].file);
}

/** Reloads for a new release, but only while no match is shown and the server has just answered. */
export function startUpdateChecks(options: UpdateOptions): void {
  async function reloadIfOutdated(): Promise<void> {
    if ((await options.fetchIsUpdateAvailable()) && options.isIdle()) options.reloadPage();
  }

  options.clock.setTimer(() => {
    reloadIfOutdated().catch(console.warn);
    startUpdateChecks(options);
  }, UPDATE_CHECK_INTERVAL_MS);
}
