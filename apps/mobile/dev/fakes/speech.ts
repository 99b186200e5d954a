import type { Language } from '@table-tennis/contract';
import type { SpeechAdapter } from '../../src/adapters/speech';

type Utterance = { text: string; language: Language };

export type FakeSpeech = SpeechAdapter & { utterances: Utterance[] };

export function createFakeSpeech(): FakeSpeech {
  const utterances: Utterance[] = [];
  return {
    utterances,
    speakText: (text, language) => void utterances.push({ text, language }),
    stopSpeaking: () => undefined,
  };
}
