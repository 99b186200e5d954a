import type { MessageDescriptor } from '@lingui/core';
import { createStoredValue, type KeyValueStorage, type StoredFormat } from '@table-tennis/client';
import * as v from 'valibot';
import { createPersistedStore, type PersistedStore } from '../../runtime/persistedStore';
import type { UserContext } from '../../runtime/userRuntime';

const STORAGE_KEY = 'isSpokenScoreEnabled';
const STORED_FORMAT: StoredFormat<boolean> = { schema: v.boolean(), migrations: [] };

export function createSpokenScoreSetting(storage: KeyValueStorage): PersistedStore<boolean> {
  return createPersistedStore(storage, STORAGE_KEY, STORED_FORMAT, false);
}

export function speakIfEnabled({ storage, locale, adapters }: UserContext, phrases: MessageDescriptor[]): void {
  if (phrases.length === 0 || !createStoredValue(storage, STORAGE_KEY, STORED_FORMAT).read()) return;
  const { i18n, language } = locale.getState();
  // A semicolon gives a pause. After a number, a full stop would make it an ordinal in German.
  adapters.speech.speakText(phrases.map((phrase) => i18n._(phrase)).join('; '), language);
}
