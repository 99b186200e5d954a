import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../test';
import { createScopedStorage, createStoredValue } from './storage';

const firstFormat = { schema: v.string(), migrations: [] };
const secondFormat = { schema: v.array(v.string()), migrations: [(name: unknown) => [name]] };

test('a value of an older version is migrated when it is read', () => {
  const storage = createMemoryStorage();
  createStoredValue(storage, 'guests', firstFormat).write('Bob');

  expect(createStoredValue(storage, 'guests', secondFormat).read()).toEqual(['Bob']);
});

test('a value of the current version is not migrated again', () => {
  const storedValue = createStoredValue(createMemoryStorage(), 'guests', secondFormat);
  storedValue.write(['Bob']);

  expect(storedValue.read()).toEqual(['Bob']);
});

test.each(['{"version":2,"data":["Bob"]}', '{"version":1,"da'])(
  'the unreadable text %s outlasts the next write',
  (text) => {
    const storage = createMemoryStorage();
    storage.setItem('guests', text);
    const storedValue = createStoredValue(storage, 'guests', firstFormat);

    storedValue.write(storedValue.read() ?? 'Eve');

    expect(storage.getItem('unreadable.guests')).toBe(text);
  },
);

test("a scope lists only its own keys, without the scope's name", () => {
  const storage = createMemoryStorage();
  createScopedStorage(storage, 'user.1').setItem('match', 'first');
  createScopedStorage(storage, 'user.12').setItem('other', 'second');

  expect(createScopedStorage(storage, 'user.1').getAllKeys()).toEqual(['match']);
});
