import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../test';
import storedRecord from '../../test/matchRecord.v1.json';
import { createMatchRepository } from './matchRepository';

// Phones hold records like this one. If the test fails, add a migration to matchRecordFormat and leave the file as it is.
test('a match stored in format version 1 opens with its unsent point and ending', () => {
  const storage = createMemoryStorage();
  const matchId = storedRecord.data.match.id;
  storage.setItem(`match.${matchId}`, JSON.stringify(storedRecord));

  const view = createMatchRepository(storage, 'phone-1').views.getState().get(matchId);

  expect(view).toMatchObject({
    unsentPointCount: 1,
    match: { games: [{ a: 1, b: 1 }], outcome: 'retired', winningSide: 'A' },
  });
});

test('the copy of a match that another release could not read is not opened as a second match', () => {
  const storage = createMemoryStorage();
  const matchId = storedRecord.data.match.id;
  storage.setItem(`match.${matchId}`, JSON.stringify(storedRecord));
  storage.setItem(`match.unreadable.${matchId}`, JSON.stringify(storedRecord));

  const views = createMatchRepository(storage, 'phone-1').views.getState();

  expect([...views.keys()]).toEqual([matchId]);
});
