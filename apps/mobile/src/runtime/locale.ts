import type { I18n } from '@lingui/core';
import { createStoredValue, type ReadonlyStore } from '@table-tennis/client';
import { LanguageSchema, type Language } from '@table-tennis/contract';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '../adapters/appAdapters';
import { createI18n } from '../i18n/createI18n';

type LocaleState = { language: Language; i18n: I18n };

export type LocaleStore = ReadonlyStore<LocaleState> & { setLanguage: (language: Language) => void };

/** The language follows the phone's until the user chooses one. */
export function createLocaleStore({ storage, getDeviceLocale }: AppAdapters): LocaleStore {
  const chosenLanguage = createStoredValue(storage, 'language', { schema: LanguageSchema, migrations: [] });
  const { languageCodes, countryCode } = getDeviceLocale();
  const createState = (language: Language): LocaleState => ({ language, i18n: createI18n(language, countryCode) });
  const store = createStore(() =>
    createState(chosenLanguage.read() ?? languageCodes.find((code) => v.is(LanguageSchema, code)) ?? 'en'),
  );

  return {
    ...store,
    setLanguage(language) {
      chosenLanguage.write(language);
      store.setState(createState(language));
    },
  };
}
