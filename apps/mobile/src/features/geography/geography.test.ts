import { describe, expect, test } from 'vitest';
import { findNearestCity, searchCities } from './cities';
import cityList from './cities.generated.json';
import { getDefaultRegion, getRegionName, listRegions } from './regions';

describe('city search', () => {
  test.each([
    [' munchen ', 'München', 'DE-BY'],
    ['MUENCHEN', 'München', 'DE-BY'],
    ['Munich', 'Munich', 'DE-BY'],
    ['wien', 'Wien', 'AT-9'],
    ['Milano', 'Milano', 'IT-25'],
    ['Koln', 'Köln', 'DE-NW'],
    ['saint etienne', 'Saint-Étienne', 'FR-ARA'],
    ['Ajaccio', 'Ajaccio', 'FR-20R'],
    ['bozen', 'Bozen', 'IT-32'],
    ['genf', 'Genf', 'CH-GE'],
    ['Donostia', 'Donostia', 'ES-PV'],
    ['Londres', 'Londres', 'GB-ENG'],
    ['Murcia', 'Murcia', 'ES-MC'],
    ['Москва', 'Москва', 'RU-MOW'],
  ])('%j finds %s in %s first', (searchText, name, regionCode) => {
    expect(searchCities(searchText)[0]).toMatchObject({ name, regionCode });
  });

  test('an exact match comes before a larger city that only starts the same', () => {
    expect(searchCities('Hamm')[0]).toMatchObject({ name: 'Hamm' });
  });

  test.each(['', ' ', '|', '48.14'])('%j finds nothing', (searchText) => {
    expect(searchCities(searchText)).toEqual([]);
  });
});

test('a position is assigned to the nearest city', () => {
  expect(findNearestCity({ latitude: 45.76, longitude: 4.84 })).toMatchObject({
    name: 'Lyon',
    regionCode: 'FR-ARA',
  });
});

test.each([
  ['DE-BY', 'en', 'Bavaria'],
  ['DE-BY', 'de', 'Bayern'],
  ['DE', 'it', 'Germania'],
  ['AT', 'de', 'Österreich'],
  ['ES-CT', 'de', 'Katalonien'],
  ['ES-CN', 'it', 'Isole Canarie'],
] as const)('%s is named in %s as %s', (code, language, expectedName) => {
  expect(getRegionName(code, language)).toBe(expectedName);
});

test('the region or country of every city has a name', () => {
  expect(cityList.regionCodes.filter((code) => getRegionName(code, 'en') === code)).toEqual([]);
});

test('Germany has its 16 states', () => {
  expect(listRegions('DE', 'de')).toHaveLength(16);
});

test('a country without regions is its own region', () => {
  expect(getDefaultRegion('GI')).toEqual({ countryCode: 'GI', regionCode: 'GI' });
});
