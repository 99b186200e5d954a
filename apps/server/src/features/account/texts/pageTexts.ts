import type { Language } from '@table-tennis/contract';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import type { PageTexts } from './types';

export const PAGE_TEXTS: Record<Language, PageTexts> = { en, de, fr, it, es };
