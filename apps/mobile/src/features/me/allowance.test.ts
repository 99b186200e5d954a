import { expect, test } from 'vitest';
import { calculateAllowance } from './allowance';

const HOUR_MS = 3_600_000;
const fetchedAtMs = Date.parse('2027-01-20T12:00:00Z');
const freeUser = { tier: 'free', remainingMatchCount: 2, quotaResetsAt: '2027-01-31T23:00:00Z' } as const;
const inputs = { user: freeUser, fetchedAtMs, nowMs: fetchedAtMs, unsentMatchCount: 0 };

test.each([
  [1, 1],
  [3, 0],
])('with 2 matches left, %i unsent matches leave %i', (unsentMatchCount, expectedCount) => {
  expect(calculateAllowance({ ...inputs, unsentMatchCount }).remainingMatchCount).toBe(expectedCount);
});

test('a new month restores the quota without the server', () => {
  expect(calculateAllowance({ ...inputs, nowMs: Date.parse(freeUser.quotaResetsAt) }).remainingMatchCount).toBe(10);
});

test.each([
  [72, 'plus'],
  [73, 'free'],
])('after %i hours without the server, Plus counts as %s', (hourCount, expectedTier) => {
  const user = { ...freeUser, tier: 'plus', remainingMatchCount: null } as const;

  expect(calculateAllowance({ ...inputs, user, nowMs: fetchedAtMs + hourCount * HOUR_MS }).tier).toBe(expectedTier);
});
