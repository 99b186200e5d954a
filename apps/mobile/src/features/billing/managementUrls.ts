import type { Store } from '@table-tennis/contract';

/** Each store's list of subscriptions. On a phone with that store, the URL opens its app. */
export const MANAGEMENT_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};
