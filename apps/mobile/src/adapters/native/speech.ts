import type { SpeechAdapter } from '../speech';

export function createNativeSpeech(): SpeechAdapter {
  return {};
}
