import type { Language } from '@table-tennis/contract';

export type SpeechAdapter = {
  /** Interrupts whatever is being spoken. */
  speakText: (text: string, language: Language) => void;
  stopSpeaking: () => void;
};
