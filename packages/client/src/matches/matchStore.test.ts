import { expect, test } from 'vitest';
import { createStubbedStore } from '../../test/stubbedStore';

function createOfflineStore() {
  return createStubbedStore(() => new Response(null, { status: 502 }));
}

test('an input that cannot be stored is not shown as counted', () => {
  const { store, storage, createMatch } = createOfflineStore();
  const matchId = createMatch();
  storage.setItem = () => {
    throw new Error('The disk is full');
  };

  expect(() => store.recordInput(matchId, { type: 'point', side: 'B' })).toThrow('The disk is full');
  expect(store.getMatch(matchId)?.state.games).toEqual([{ a: 0, b: 0 }]);
});

test('a match that was last used two hours ago takes no more watch or button input', () => {
  const { store, clock, createMatch } = createOfflineStore();
  createMatch();

  clock.advanceBy(2 * 3_600_000);

  expect(store.getCurrentMatch()).toBeUndefined();
});
