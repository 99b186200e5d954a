import * as Speech from 'expo-speech';
import type { SpeechAdapter } from '../speech';

/** On iOS, modules/speech-audio-session lets this be heard while the phone is locked or silenced. */
export function createNativeSpeech(): SpeechAdapter {
  const stopSpeaking = (): void => void Speech.stop().catch(console.warn);
  return {
    speakText(text, language) {
      stopSpeaking();
      Speech.speak(text, { language });
    },
    stopSpeaking,
  };
}
