import type { SpeechAdapter } from '../../src/adapters/speech';

export type FakeSpeech = SpeechAdapter;

export function createFakeSpeech(): FakeSpeech {
  return {};
}
