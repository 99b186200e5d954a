import type { Page } from '@playwright/test';

const MIN_HELD_DELAY_MS = 3_500;

/** Keeps a toast or a scan on the screen while it is captured. The returned function fires the timers held so far. */
export async function holdLongTimers(page: Page) {
  const heldCallbacks = await page.evaluateHandle((minDelayMs) => {
    const callbacks = new Map<number, () => void>();
    const { setTimeout, clearTimeout } = window;
    window.setTimeout = (callback, delayMs = 0, ...callbackArguments) => {
      if (delayMs < minDelayMs) return setTimeout(callback, delayMs, ...callbackArguments);
      const timerId = setTimeout(() => undefined);
      callbacks.set(timerId, callback);
      return timerId;
    };
    window.clearTimeout = (timerId) => {
      callbacks.delete(timerId);
      clearTimeout(timerId);
    };
    return callbacks;
  }, MIN_HELD_DELAY_MS);

  return () =>
    heldCallbacks.evaluate((callbacks) => {
      const dueCallbacks = [...callbacks.values()];
      callbacks.clear();
      for (const callback of dueCallbacks) callback();
    });
}
