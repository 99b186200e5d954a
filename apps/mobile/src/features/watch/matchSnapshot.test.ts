import { GAME_TO_A } from '@table-tennis/scoring/test';
import { expect, test } from 'vitest';
import { createWatchHarness, MATCH_DRAFT } from '../../../test/watchHarness';

test.each([
  ['the score and the server', 'AAB', { sideA: { pointCount: 2 }, sideB: { pointCount: 1 }, servingSide: 'B' }],
  ['game point', 'A'.repeat(10), { hint: 'gamePoint' }],
  ['the change of ends after a game', GAME_TO_A, { hint: 'changeEnds', sideA: { pointCount: 0, gameCount: 1 } }],
  ['match point', GAME_TO_A + 'A'.repeat(10), { hint: 'matchPoint' }],
  ['the result to confirm', GAME_TO_A + GAME_TO_A, { status: 'complete', winningSide: 'A', hint: null }],
])('the watch shows %s', (_name, points, expectedFields) => {
  const harness = createWatchHarness();

  harness.scoreOnPhone(points);

  expect(harness.getWatchState().snapshot?.match).toMatchObject(expectedFields);
});

test('the watch asks whether a rally that the phone also entered was counted twice', () => {
  const harness = createWatchHarness();

  harness.scoreOnWatch('A');
  harness.scoreOnPhone('A');

  expect(harness.getWatchState().snapshot?.match?.hint).toBe('countedTwice');
});

test('the watch names both partners and the server in doubles', () => {
  const harness = createWatchHarness({
    draft: {
      ...MATCH_DRAFT,
      type: 'doubles',
      sideA: [...MATCH_DRAFT.sideA, { userId: null, name: 'Lena Roth' }],
      sideB: [...MATCH_DRAFT.sideB, { userId: null, name: 'Sofia Conti' }],
    },
  });

  harness.scoreOnWatch('ABAB');

  expect(harness.getWatchState().snapshot?.match).toMatchObject({ sideA: { name: 'Mara & Lena' }, serverName: 'Lena' });
});
