import { systemClock } from '@table-tennis/client';
import { createStore } from 'zustand/vanilla';
import type { WatchAdapter, WatchStatus } from '../../src/adapters/watch';
import { createWatchApp, type WatchApp } from './watchApp';
import { createWatchState } from './watchState';

export type FakeWatch = WatchAdapter & {
  /** The fake watch app. It exchanges the same JSON text with the relay as a real one. */
  app: WatchApp;
  /** Text passes in either direction only while the status is 'reachable'. */
  setStatus: (status: WatchStatus) => void;
  setBatteryPercent: (percent: number) => void;
  /** Moves the watch's clock forward, for example so that two taps are not a double press. */
  advanceClock: (durationMs: number) => void;
};

export function createFakeWatch(): FakeWatch {
  const status = createStore<WatchStatus>(() => 'notPaired');
  const listeners = new Set<(text: string) => void>();
  const isReachable = (): boolean => status.getState() === 'reachable';
  let batteryPercent = 80;
  let clockOffsetMs = 0;

  const app = createWatchApp({
    initialState: createWatchState('fake-watch'),
    // This link drops no message while reachable and resends on reconnect, so the resend timer is not needed.
    clock: { getNowMs: () => systemClock.getNowMs() + clockOffsetMs, setTimer: () => () => undefined },
    generateId: () => `watch-${Math.random().toString(36).slice(2)}`,
    getBatteryPercent: () => batteryPercent,
    sendMessage(text) {
      if (!isReachable()) return;
      for (const listener of listeners) listener(text);
    },
  });

  return {
    platform: 'watchOS',
    status,
    refreshStatus: () => undefined,
    sendSnapshot(text) {
      if (isReachable()) app.receiveSnapshot(text);
    },
    subscribeToMessages(onMessage) {
      listeners.add(onMessage);
      return () => void listeners.delete(onMessage);
    },
    app,
    setStatus(newStatus) {
      status.setState(newStatus, true);
      app.sendPendingInputs();
    },
    setBatteryPercent(percent) {
      batteryPercent = percent;
      app.sendPendingInputs();
    },
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
  };
}
