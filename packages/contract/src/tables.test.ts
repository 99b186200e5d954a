import * as v from 'valibot';
import { expect, test } from 'vitest';
import { getTableUrl, parseTableUrl, TableCodeSchema } from './tables';

test.each(['K7M4QX', 'k7m4qx', ' K7M 4QX ', 'k7m-4qx'])('the typed table code %j is K7M4QX', (text) => {
  expect(v.parse(TableCodeSchema, text)).toBe('K7M4QX');
});

test('a table link parses back to its code', () => {
  expect(parseTableUrl(getTableUrl('http://club.example:3000', 'K7M4QX'))).toBe('K7M4QX');
});

test.each([
  'K7M4QX',
  'https://example.com/menu',
  'https://example.com/t/TOOLONG1',
  'https://example.com/shop/t/K7M4QX',
  'WIFI:S:Hall;T:WPA;P:secret;;',
])('%s is not a table link', (text) => {
  expect(parseTableUrl(text)).toBeNull();
});
