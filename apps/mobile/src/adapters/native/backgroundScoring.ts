import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';
import type { BackgroundScoringAdapter } from '../backgroundScoring';

/** Implemented in modules/background-scoring. Only Android has the service. */
type BackgroundScoringModule = {
  startService: (title: string, text: string) => Promise<void>;
  stopService: () => Promise<void>;
  beginUploadTask: () => Promise<void>;
  endUploadTask: () => Promise<void>;
};

export function createNativeBackgroundScoring(): BackgroundScoringAdapter {
  const nativeModule = requireNativeModule<BackgroundScoringModule>('BackgroundScoring');

  // Android runs timers in the background only during a headless task. It does no work, and the native module ends it.
  AppRegistry.registerHeadlessTask('TimerKeepAlive', () => () => new Promise(() => undefined));

  return {
    startService({ title, text }) {
      if (Platform.OS === 'android') nativeModule.startService(title, text).catch(console.warn);
    },
    stopService() {
      if (Platform.OS === 'android') nativeModule.stopService().catch(console.warn);
    },
    beginUploadTask: () => void nativeModule.beginUploadTask().catch(console.warn),
    endUploadTask: () => void nativeModule.endUploadTask().catch(console.warn),
  };
}
