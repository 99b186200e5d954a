import { createStoredValue, type KeyValueStorage, type ReadonlyStore, type StoredFormat } from '@table-tennis/client';
import { createStore } from 'zustand/vanilla';

export type PersistedStore<Value> = ReadonlyStore<Value> & {
  /** Writes to storage first; if that throws, the value stays as it was. */
  setValue: (value: Value) => void;
};

/** An observable value that survives a restart. */
export function createPersistedStore<Value>(
  storage: Omit<KeyValueStorage, 'getAllKeys'>,
  key: string,
  format: StoredFormat<Value>,
  defaultValue: Value,
): PersistedStore<Value> {
  const storedValue = createStoredValue(storage, key, format);
  const store = createStore<Value>(() => storedValue.read() ?? defaultValue);
  return {
    ...store,
    setValue(value) {
      storedValue.write(value);
      store.setState(() => value, true);
    },
  };
}
