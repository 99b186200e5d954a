import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';
import type { BackgroundScoringAdapter } from '../backgroundScoring';

/** Implemented in modules/background-scoring. */
type BackgroundScoringModule = {
  /** Android only. */
  startService: (title: string, text: string) => Promise<void>;
  beginUploadTask: () => Promise<void>;
  endUploadTask: () => Promise<void>;
};

export function createNativeBackgroundScoring(): BackgroundScoringAdapter {
  const nativeModule = requireNativeModule<BackgroundScoringModule>('BackgroundScoring');
  let serviceTask = Promise.resolve();
  let resolveServiceTask: (() => void) | undefined;

  // The tasks do no work: Android runs JavaScript timers in the background only while a headless task is active.
  AppRegistry.registerHeadlessTask('ScoringService', () => () => serviceTask);
  // The native module ends this task.
  AppRegistry.registerHeadlessTask('MatchUpload', () => () => new Promise(() => undefined));

  return {
    startService({ title, text }) {
      if (Platform.OS !== 'android') return;
      serviceTask = new Promise((resolve) => {
        resolveServiceTask = resolve;
      });
      nativeModule.startService(title, text).catch(console.warn);
    },
    stopService: () => resolveServiceTask?.(),
    beginUploadTask: () => void nativeModule.beginUploadTask().catch(console.warn),
    endUploadTask: () => void nativeModule.endUploadTask().catch(console.warn),
  };
}
