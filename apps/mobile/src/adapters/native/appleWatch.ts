import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import { createStore } from 'zustand/vanilla';
import type { WatchAdapter, WatchStatus } from '../watch';

/** Every payload is `{json: text}`: Watch Connectivity cannot carry null, and the library overwrites an `id` key. */
export function createAppleWatchAdapter(): WatchAdapter {
  const status = createStore<WatchStatus>(() => 'notPaired');
  const listeners = new Set<(text: string) => void>();

  function refreshStatus(): void {
    readStatus().then((newStatus) => status.setState(newStatus, true), console.warn);
  }

  function handlePayload({ json }: Record<string, unknown>): void {
    if (typeof json !== 'string') return;
    for (const listener of listeners) listener(json);
    // The library has no event for the session's activation, before which the status reads as 'notPaired'.
    if (status.getState() !== 'reachable') refreshStatus();
  }

  // The first listener makes the library emit every event that it has buffered, so all are added together.
  watchEvents.addListener('message', handlePayload);
  watchEvents.addListener('user-info', (payloads) => payloads.forEach(handlePayload));
  watchEvents.addListener('reachability', refreshStatus);
  watchEvents.addListener('paired', refreshStatus);
  watchEvents.addListener('installed', refreshStatus);
  refreshStatus();

  return {
    platform: 'watchOS',
    status,
    refreshStatus,
    sendSnapshot(json) {
      // The message fails while the watch is unreachable; the application context then delivers the latest snapshot.
      sendMessage({ json }, ignoreResult, ignoreResult);
      updateApplicationContext({ json });
    },
    subscribeToMessages(onMessage) {
      listeners.add(onMessage);
      return () => void listeners.delete(onMessage);
    },
  };
}

async function readStatus(): Promise<WatchStatus> {
  const [isPaired, isAppInstalled, isReachable] = await Promise.all([
    getIsPaired(),
    getIsWatchAppInstalled(),
    getReachability(),
  ]);
  if (isReachable) return 'reachable';
  if (!isPaired) return 'notPaired';
  return isAppInstalled ? 'unreachable' : 'appNotInstalled';
}

function ignoreResult(): void {}
