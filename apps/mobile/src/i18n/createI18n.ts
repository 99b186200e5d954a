// Hermes has neither Intl.Locale nor Intl.PluralRules.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import { setupI18n, type I18n } from '@lingui/core';
import type { Language } from '@table-tennis/contract';
import { messages as de } from './compiled/de';
import { messages as en } from './compiled/en';
import { messages as es } from './compiled/es';
import { messages as fr } from './compiled/fr';
import { messages as it } from './compiled/it';

/**
 * Each language gets its own instance, because React Compiler memoizes results by the instance's identity.
 * `countryCode` selects regional date and number formats, such as a 24-hour clock for English in Germany.
 */
export function createI18n(language: Language, countryCode: string | null): I18n {
  const formatLocale = countryCode === null ? language : `${language}-${countryCode}`;
  return setupI18n({ locale: language, locales: [formatLocale, language], messages: { en, de, fr, it, es } });
}
