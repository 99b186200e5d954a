import type { ReadonlyStore } from '@table-tennis/client';

export type WatchStatus = 'notPaired' | 'appNotInstalled' | 'unreachable' | 'reachable';

/** Carries JSON text. It may drop, repeat, delay or reorder it in either direction. */
export type WatchLink = {
  sendSnapshot: (text: string) => void;
  /** Returns the function that unsubscribes. */
  subscribeToMessages: (onMessage: (text: string) => void) => () => void;
};

export type WatchAdapter = WatchLink & {
  platform: 'watchOS' | 'wearOS';
  status: ReadonlyStore<WatchStatus>;
  /** Reads `status` again, since the system does not report every change. */
  refreshStatus: () => void;
};
