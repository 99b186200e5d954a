import { expect, test } from 'vitest';
import { formatCountdown, formatElapsedTime, formatScore } from './format';

test("a score starts with the given side's figure", () => {
  expect(formatScore({ a: 7, b: 11 }, 'B', 'en')).toBe('11–7');
});

test('a German score is written with a colon', () => {
  expect(formatScore({ a: 11, b: 7 }, 'A', 'de')).toBe('11:7');
});

test.each([
  [-500, '00:00'],
  [432_900, '07:12'],
  [4_032_000, '1:07:12'],
])('an elapsed time of %i ms reads %s', (durationMs, expectedText) => {
  expect(formatElapsedTime(durationMs)).toBe(expectedText);
});

test.each([
  [60_000, '1:00'],
  [47_100, '0:48'],
])('a countdown at %i ms reads %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
