import { createStoredValue } from '@table-tennis/client';
import { useState } from 'react';
import * as v from 'valibot';
import { useUserRuntime } from '../../runtime/contexts';
import { useStorageErrorGuard } from '../common/errorMessages';

const DRAFT_FORMAT = { schema: v.string(), migrations: [] };

/** The state of a text field that is kept when the user leaves the screen or the app. */
export function useDraft(draftId: string): [string, (text: string) => void] {
  const guardStorageError = useStorageErrorGuard();
  const storedDraft = createStoredValue(useUserRuntime().storage, `chat.draft.${draftId}`, DRAFT_FORMAT);
  const [draft, setDraft] = useState(() => storedDraft.read() ?? '');

  function updateDraft(text: string): void {
    setDraft(text);
    guardStorageError(() => (text === '' ? storedDraft.remove() : storedDraft.write(text)));
  }

  return [draft, updateDraft];
}
