import { expect, test } from 'vitest';
import { computeHallLayout } from './hallLayout';

test.each([
  { tableCount: 1, width: 1920, height: 1000, expectedColumnCount: 1 },
  { tableCount: 4, width: 1920, height: 1000, expectedColumnCount: 2 },
  { tableCount: 9, width: 1920, height: 1000, expectedColumnCount: 3 },
  { tableCount: 4, width: 600, height: 1000, expectedColumnCount: 1 },
])(
  '$tableCount tables in $width × $height get $expectedColumnCount columns',
  ({ tableCount, expectedColumnCount, ...area }) => {
    expect(computeHallLayout(tableCount, area).columnCount).toBe(expectedColumnCount);
  },
);
