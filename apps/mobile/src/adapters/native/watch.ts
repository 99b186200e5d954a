import { Platform } from 'react-native';
import type { WatchAdapter } from '../watch';
import { createAppleWatchAdapter } from './appleWatch';
import { createWearOsAdapter } from './wearOs';

export function createNativeWatch(): WatchAdapter {
  return Platform.OS === 'ios' ? createAppleWatchAdapter() : createWearOsAdapter();
}
