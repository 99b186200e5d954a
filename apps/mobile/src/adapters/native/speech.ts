import { requireNativeModule } from 'expo';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechAdapter } from '../speech';

/** Implemented for Android in modules/background-speech. */
type BackgroundSpeechModule = {
  speakText: (text: string, language: string) => Promise<void>;
  stopSpeaking: () => Promise<void>;
};

/** Does not use expo-speech, which shuts its engine down permanently when the activity is destroyed. */
function createAndroidSpeech(): SpeechAdapter {
  const nativeModule = requireNativeModule<BackgroundSpeechModule>('BackgroundSpeech');
  return {
    speakText: (text, language) => void nativeModule.speakText(text, language).catch(console.warn),
    stopSpeaking: () => void nativeModule.stopSpeaking().catch(console.warn),
  };
}

/** modules/background-speech sets the audio session, so that this is heard while the phone is locked or silenced. */
function createIosSpeech(): SpeechAdapter {
  const stopSpeaking = (): void => void Speech.stop().catch(console.warn);
  return {
    speakText(text, language) {
      stopSpeaking();
      Speech.speak(text, { language });
    },
    stopSpeaking,
  };
}

export function createNativeSpeech(): SpeechAdapter {
  return Platform.OS === 'android' ? createAndroidSpeech() : createIosSpeech();
}
