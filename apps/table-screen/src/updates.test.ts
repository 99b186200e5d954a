import { setImmediate as flushPromises } from 'node:timers/promises';
import { createManualClock } from '@table-tennis/client/test';
import { expect, test } from 'vitest';
import { CRASH_RELOAD_DELAY_MS, scheduleCrashReload, startUpdateChecks, UPDATE_CHECK_INTERVAL_MS } from './updates';

function startScreen(initialState: { isIdle: boolean; isUpdateAvailable: boolean }) {
  const clock = createManualClock();
  const screen = { ...initialState, hasReloaded: false };
  startUpdateChecks({
    clock,
    isIdle: () => screen.isIdle,
    fetchIsUpdateAvailable: () => Promise.resolve(screen.isUpdateAvailable),
    reloadPage: () => void (screen.hasReloaded = true),
  });

  async function runNextCheck() {
    clock.advanceBy(UPDATE_CHECK_INTERVAL_MS);
    await flushPromises();
  }

  return { screen, runNextCheck };
}

test.each([
  { isIdle: true, isUpdateAvailable: true, isReloadExpected: true },
  { isIdle: true, isUpdateAvailable: false, isReloadExpected: false },
  { isIdle: false, isUpdateAvailable: true, isReloadExpected: false },
])('idle $isIdle and update $isUpdateAvailable reloads: $isReloadExpected', async ({ isReloadExpected, ...state }) => {
  const { screen, runNextCheck } = startScreen(state);

  await runNextCheck();

  expect(screen.hasReloaded).toBe(isReloadExpected);
});

test('after a crash, the reload waits until the server answers', async () => {
  const clock = createManualClock();
  const reloadTimesMs = [];
  const outageEndMs = clock.getNowMs() + 3 * CRASH_RELOAD_DELAY_MS;
  scheduleCrashReload({
    clock,
    fetchIsUpdateAvailable: () =>
      clock.getNowMs() < outageEndMs ? Promise.reject(new TypeError('Failed to fetch')) : Promise.resolve(false),
    reloadPage: () => void reloadTimesMs.push(clock.getNowMs()),
  });

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    clock.advanceBy(CRASH_RELOAD_DELAY_MS);
    await flushPromises();
  }

  expect(reloadTimesMs).toEqual([outageEndMs]);
});

test('an update that arrives during a match is loaded after it', async () => {
  const { screen, runNextCheck } = startScreen({ isIdle: false, isUpdateAvailable: true });
  await runNextCheck();

  screen.isIdle = true;
  await runNextCheck();

  expect(screen.hasReloaded).toBe(true);
});
