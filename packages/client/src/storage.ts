import * as v from 'valibot';

/** Synchronous, so that an input is on disk before the call that records it returns. */
export type KeyValueStorage = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  getAllKeys: () => string[];
};

export type StoredFormat<Value> = {
  schema: v.GenericSchema<unknown, Value>;
  /** `migrations[i]` converts the data of version i + 1 to version i + 2. Append one with each change of `schema`. */
  migrations: readonly ((data: unknown) => unknown)[];
};

type StoredValue<Value> = {
  read: () => Value | null;
  write: (value: Value) => void;
  remove: () => void;
};

/** Starts the key of a copy of a value that could not be read. */
export const UNREADABLE_KEY_PREFIX = 'unreadable.';

const EnvelopeSchema = v.pipe(v.string(), v.parseJson(), v.object({ version: v.number(), data: v.unknown() }));

/** Stores one value as `{version, data}` and migrates older versions when it is read. */
export function createStoredValue<Value>(
  storage: Omit<KeyValueStorage, 'getAllKeys'>,
  key: string,
  format: StoredFormat<Value>,
): StoredValue<Value> {
  const currentVersion = format.migrations.length + 1;

  function decodeValue(text: string): Value | null {
    const envelope = v.safeParse(EnvelopeSchema, text);
    if (!envelope.success || envelope.output.version > currentVersion) return null;

    let { data } = envelope.output;
    for (const migrateData of format.migrations.slice(envelope.output.version - 1)) data = migrateData(data);
    const result = v.safeParse(format.schema, data);
    return result.success ? result.output : null;
  }

  return {
    read() {
      const text = storage.getItem(key);
      if (text === null) return null;
      const value = decodeValue(text);
      // The next write replaces the text, so a copy is kept for a release that can read it.
      if (value === null) storage.setItem(UNREADABLE_KEY_PREFIX + key, text);
      return value;
    },
    write: (data) => storage.setItem(key, JSON.stringify({ version: currentVersion, data })),
    remove: () => storage.removeItem(key),
  };
}

/** Returns the part of `storage` whose keys start with `scope` and a dot. */
export function createScopedStorage(storage: KeyValueStorage, scope: string): KeyValueStorage {
  const prefix = `${scope}.`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: () =>
      storage
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
