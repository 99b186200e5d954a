import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../readonlyStore';
import { createScopedStorage, createStoredValue, UNREADABLE_KEY_PREFIX, type KeyValueStorage } from '../storage';
import { matchRecordFormat, type MatchRecord } from './matchRecord';
import { createMatchView, type MatchView } from './matchView';

export type MatchViews = ReadonlyMap<string, MatchView>;

export type MatchRepository = {
  views: ReadonlyStore<MatchViews>;
  getRecord: (matchId: string) => MatchRecord | undefined;
  /** Writes to storage first. If that throws, the match stays as it was. */
  saveRecord: (record: MatchRecord) => void;
  /** Does nothing if the match is not stored. */
  updateRecord: (matchId: string, getUpdatedRecord: (record: MatchRecord) => MatchRecord) => void;
  removeRecord: (matchId: string) => void;
  /** Ignores later saves, so that a late response cannot overwrite what a newer store has written. */
  close: () => void;
  isClosed: () => boolean;
};

export function createMatchRepository(storage: KeyValueStorage, deviceId: string): MatchRepository {
  const matchStorage = createScopedStorage(storage, 'match');
  const records = new Map<string, MatchRecord>();
  const initialViews = new Map<string, MatchView>();
  const storedMatchIds = matchStorage.getAllKeys().filter((key) => !key.startsWith(UNREADABLE_KEY_PREFIX));
  for (const matchId of storedMatchIds) {
    const record = createStoredValue(matchStorage, matchId, matchRecordFormat).read();
    if (record === null) continue;
    records.set(matchId, record);
    initialViews.set(matchId, createMatchView(record, deviceId));
  }
  const views = createStore<MatchViews>(() => initialViews);
  let isClosed = false;

  function saveRecord(record: MatchRecord): void {
    if (isClosed) return;
    const matchId = record.match.id;
    createStoredValue(matchStorage, matchId, matchRecordFormat).write(record);
    records.set(matchId, record);
    views.setState(new Map(views.getState()).set(matchId, createMatchView(record, deviceId)), true);
  }

  return {
    views,
    getRecord: (matchId) => records.get(matchId),
    saveRecord,
    updateRecord(matchId, getUpdatedRecord) {
      const record = records.get(matchId);
      if (record === undefined) return;
      const updatedRecord = getUpdatedRecord(record);
      if (updatedRecord !== record) saveRecord(updatedRecord);
    },
    removeRecord(matchId) {
      matchStorage.removeItem(matchId);
      records.delete(matchId);
      views.setState(new Map([...views.getState()].filter(([id]) => id !== matchId)), true);
    },
    close() {
      isClosed = true;
    },
    isClosed: () => isClosed,
  };
}
