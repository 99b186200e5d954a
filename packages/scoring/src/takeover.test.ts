import { expect, test } from 'vitest';
import { createPointEvents, createTakeoverEvent, singlesSetup } from '../test';
import { replayMatch } from './replayMatch';

test('a takeover continues from its afterSeq instead of adding two logs', () => {
  const events = [...createPointEvents('AAAA'), createTakeoverEvent(2), ...createPointEvents('B')];

  expect(replayMatch(singlesSetup, events).currentGame).toEqual({ a: 2, b: 1 });
});

test('a later takeover can return to a superseded score', () => {
  const events = [
    ...createPointEvents('AAAA'),
    createTakeoverEvent(2),
    ...createPointEvents('B'),
    createTakeoverEvent(4),
  ];

  expect(replayMatch(singlesSetup, events).currentGame).toEqual({ a: 4, b: 0 });
});

test.each([3, 99, -1, 0.5])('a takeover with the impossible afterSeq %s changes nothing', (afterSeq) => {
  expect(replayMatch(singlesSetup, [...createPointEvents('AB'), createTakeoverEvent(afterSeq)]).currentGame).toEqual({
    a: 1,
    b: 1,
  });
});

test('a chain of 50,000 takeovers replays without recursion', () => {
  const takeovers = Array.from({ length: 50_000 }, (_value, index) => createTakeoverEvent(index + 1));

  expect(replayMatch(singlesSetup, [...createPointEvents('A'), ...takeovers]).currentGame).toEqual({ a: 1, b: 0 });
});
