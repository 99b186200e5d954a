import { expect, test } from 'vitest';
import { calculateRatingAxis } from './ratingAxis';

test.each([
  { ratings: [1200, 1216], expectedTicks: [1200, 1210, 1220] },
  { ratings: [1262, 1250, 1342], expectedTicks: [1240, 1280, 1320, 1360] },
  { ratings: [1200, 2150], expectedTicks: [1000, 1500, 2000, 2500] },
  { ratings: [100, 100], expectedTicks: [100, 105] },
])('the axis for $ratings has the ticks $expectedTicks', ({ ratings, expectedTicks }) => {
  expect(calculateRatingAxis(ratings).ticks).toEqual(expectedTicks);
});
