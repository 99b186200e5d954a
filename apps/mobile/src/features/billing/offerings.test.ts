import { expect, test } from 'vitest';
import { calculateAnnualSavingPercent } from './offerings';

test.each([
  [2.99, 24.99, 30],
  [10, 60.01, 49],
  [10, 60, 50],
  [10, 130, 0],
])('at %d a month and %d a year, the saving is %i percent', (monthlyPrice, annualPrice, expectedPercent) => {
  const offerings = [
    { tier: 'plus', period: 'monthly', price: monthlyPrice },
    { tier: 'plus', period: 'annual', price: annualPrice },
  ];

  expect(calculateAnnualSavingPercent(offerings, 'plus')).toBe(expectedPercent);
});

test('no saving is claimed for a tier that is not sold monthly', () => {
  expect(calculateAnnualSavingPercent([{ tier: 'pro', period: 'annual', price: 50 }], 'pro')).toBe(0);
});
