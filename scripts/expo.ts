import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** Keeps Expo's CLI from contacting the internet, so that every command also works offline. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** On two cores, Metro's default is a single worker. */
export const EXPORT_ARGS = ['export', '--max-workers', String(availableParallelism())];

// Babel allocates many short-lived objects, and a larger semi-space collects less often.
const NODE_OPTIONS = '--max-semi-space-size=64';

export function runExpo(projectDirectory: string, args: string[], environment: Record<string, string> = {}): void {
  execFileSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    env: { NODE_OPTIONS, ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
