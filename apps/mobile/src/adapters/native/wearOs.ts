import { requireNativeModule } from 'expo';
import { createStore } from 'zustand/vanilla';
import type { WatchAdapter, WatchStatus } from '../watch';

type Subscription = { remove: () => void };

/** Implemented in modules/wear-link. */
type WearLinkModule = {
  getStatus: () => Promise<WatchStatus>;
  sendSnapshot: (json: string) => Promise<void>;
  addListener(eventName: 'onMessage', listener: (event: { json: string }) => void): Subscription;
  addListener(eventName: 'onStatusChange', listener: () => void): Subscription;
};

export function createWearOsAdapter(): WatchAdapter {
  const wearLink = requireNativeModule<WearLinkModule>('WearLink');
  const status = createStore<WatchStatus>(() => 'notPaired');

  function refreshStatus(): void {
    wearLink.getStatus().then((newStatus) => status.setState(newStatus, true), console.warn);
  }

  wearLink.addListener('onStatusChange', refreshStatus);
  refreshStatus();

  return {
    platform: 'wearOS',
    status,
    refreshStatus,
    sendSnapshot: (json) => void wearLink.sendSnapshot(json).catch(console.warn),
    subscribeToMessages(onMessage) {
      const subscription = wearLink.addListener('onMessage', ({ json }) => onMessage(json));
      return () => subscription.remove();
    },
  };
}
