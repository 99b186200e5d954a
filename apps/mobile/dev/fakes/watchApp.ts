import type { CancelTimer, Clock, ReadonlyStore } from '@table-tennis/client';
import { createStore } from 'zustand/vanilla';
import { parseSnapshot, type WatchAction } from '../../src/features/watch/protocol';
import { addInput, applySnapshot, createMessage, type WatchState } from './watchState';

export const RESEND_INTERVAL_MS = 2_000;

type WatchAppOptions = {
  /** From `createWatchState`, or the state of a stopped app to restart it. */
  initialState: WatchState;
  clock: Clock;
  generateId: () => string;
  getBatteryPercent?: () => number;
  sendMessage: (text: string) => void;
};

export type WatchApp = {
  state: ReadonlyStore<WatchState>;
  /** Returns false if the watch's screen does not offer `action`. */
  enterInput: (action: WatchAction) => boolean;
  dismissNotice: () => void;
  receiveSnapshot: (text: string) => void;
  /** Called when the watch app opens and when the phone becomes reachable. The phone responds with a snapshot. */
  sendPendingInputs: () => void;
  stop: () => void;
};

/** Behaves like the native watch apps, without their screens and their transport. */
export function createWatchApp(options: WatchAppOptions): WatchApp {
  const { clock } = options;
  const state = createStore(() => options.initialState);
  let cancelResend: CancelTimer | undefined;

  function sendPendingInputs(): void {
    cancelResend?.();
    const message = createMessage(state.getState(), clock.getNowMs(), options.getBatteryPercent?.() ?? null);
    if (message.inputs.length > 0) cancelResend = clock.setTimer(sendPendingInputs, RESEND_INTERVAL_MS);
    options.sendMessage(JSON.stringify(message));
  }

  return {
    state,
    enterInput(action) {
      const nextState = addInput(state.getState(), action, options.generateId(), clock.getNowMs());
      if (nextState === state.getState()) return false;
      state.setState(nextState);
      sendPendingInputs();
      return true;
    },
    dismissNotice: () => state.setState({ notice: null }),
    receiveSnapshot(text) {
      const snapshot = parseSnapshot(text);
      if (snapshot === null) return;
      state.setState(applySnapshot(state.getState(), snapshot));
      if (state.getState().pendingInputs.length === 0) cancelResend?.();
    },
    sendPendingInputs,
    stop: () => cancelResend?.(),
  };
}
