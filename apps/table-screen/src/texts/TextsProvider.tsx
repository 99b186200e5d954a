import type { Language } from '@table-tennis/contract';
import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { de } from './de';
import { en, type Texts } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';

const TEXTS: Record<Language, Texts> = { en, de, fr, it, es };

const TextsContext = createContext(en);

export function TextsProvider({ language, children }: PropsWithChildren<{ language: Language }>): ReactNode {
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = TEXTS[language].tableScreen;
  }, [language]);
  return <TextsContext value={TEXTS[language]}>{children}</TextsContext>;
}

export function useTexts(): Texts {
  return use(TextsContext);
}
