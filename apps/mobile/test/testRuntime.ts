import { timeoutManager } from '@tanstack/react-query';
import { startFeatureServices } from '../src/features/shell/featureServices';
import { createAppRuntime, type AppRuntime } from '../src/runtime/appRuntime';
import { createTestAdapters, storeSession, type SignedInPlayer, type TestAdapters } from './testAdapters';

// The query cache's timers run for days, and would keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

export type PhoneOptions = { player?: SignedInPlayer; adapters?: TestAdapters };

const runtimes: AppRuntime[] = [];
afterEach(() => {
  for (const runtime of runtimes.splice(0)) runtime.stop();
});

/** Starts the app without a screen, as the system does for a watch or a button. It stops after the test. */
export function startTestRuntime({ player, adapters = createTestAdapters() }: PhoneOptions = {}) {
  if (player !== undefined) storeSession(adapters, player);
  const runtime = createAppRuntime(adapters, startFeatureServices);
  runtimes.push(runtime);

  function getUser() {
    const user = runtime.user.getState();
    if (user === null) throw new Error('No user is signed in');
    return user;
  }

  return { adapters, runtime, getUser };
}
