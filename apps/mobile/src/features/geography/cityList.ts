import { normalizeSearchText } from '@table-tennis/contract';

/** The bundled city list. It is packed into strings, because as objects it would fill a third of the app's bundle. */
export type CityList = {
  regionCodes: string[];
  /** Three numbers for each city: the index of its region code, its latitude and its longitude. */
  locations: string;
  /**
   * Entries such as '|0a3=Munich' for a name and '|0a3:München' for an alias, by the start of their search key.
   * Each group has its ASCII entries in a string of their own, which Hermes stores in half the space.
   */
  spellings: Record<string, string[]>;
};

export type CityLocation = { regionCode: string; latitude: number; longitude: number };
export type Spelling = { cityIndex: number; text: string; isAlias: boolean };

const RADIX = 36;
const NUMBER_WIDTH = 3;
const NUMBERS_PER_CITY = 3;
const UNITS_PER_DEGREE = 100;

/** Most spellings are Latin, so those are grouped by two letters and the others by one. */
function getGroupKey(searchKey: string): string {
  return searchKey.slice(0, /^[a-z]/.test(searchKey) ? 2 : 1);
}

function encodeNumber(value: number): string {
  return Math.round(value).toString(RADIX).padStart(NUMBER_WIDTH, '0');
}

function decodeNumber(text: string, index: number): number {
  return parseInt(text.slice(index * NUMBER_WIDTH, (index + 1) * NUMBER_WIDTH), RADIX);
}

export function encodeCityList(cities: (CityLocation & { name: string; aliases: string[] })[]): CityList {
  const list: CityList = {
    regionCodes: [...new Set(cities.map((city) => city.regionCode))],
    locations: '',
    spellings: {},
  };
  for (const [cityIndex, { regionCode, latitude, longitude, name, aliases }] of cities.entries()) {
    list.locations += [
      list.regionCodes.indexOf(regionCode),
      (latitude + 90) * UNITS_PER_DEGREE,
      (longitude + 180) * UNITS_PER_DEGREE,
    ]
      .map(encodeNumber)
      .join('');
    for (const text of [name, ...aliases]) {
      const groupKey = getGroupKey(normalizeSearchText(text));
      const entry = `|${encodeNumber(cityIndex)}${text === name ? '=' : ':'}${text}`;
      const [asciiEntries = '', otherEntries = ''] = list.spellings[groupKey] ?? [];
      list.spellings[groupKey] = /^[ -~]*$/.test(text)
        ? [asciiEntries + entry, otherEntries]
        : [asciiEntries, otherEntries + entry];
    }
  }
  return list;
}

export function getCityCount({ locations }: CityList): number {
  return locations.length / (NUMBERS_PER_CITY * NUMBER_WIDTH);
}

export function getCityLocation({ locations, regionCodes }: CityList, cityIndex: number): CityLocation {
  const firstNumberIndex = cityIndex * NUMBERS_PER_CITY;
  return {
    regionCode: regionCodes[decodeNumber(locations, firstNumberIndex)] ?? '',
    latitude: (decodeNumber(locations, firstNumberIndex + 1) - 90 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    longitude: (decodeNumber(locations, firstNumberIndex + 2) - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  };
}

export function getCityName({ spellings }: CityList, cityIndex: number): string {
  const entryStart = `|${encodeNumber(cityIndex)}=`;
  const entries =
    Object.values(spellings)
      .flat()
      .find((text) => text.includes(entryStart)) ?? '';
  return decodeSpellings(entries).find((spelling) => spelling.cityIndex === cityIndex && !spelling.isAlias)?.text ?? '';
}

/** Returns the spellings that can match a `searchKey` of at least two characters. */
export function listCandidateSpellings({ spellings }: CityList, searchKey: string): Spelling[] {
  return (spellings[getGroupKey(searchKey)] ?? []).flatMap(decodeSpellings);
}

function decodeSpellings(entries: string): Spelling[] {
  return entries
    .split('|')
    .slice(1)
    .map((entry) => ({
      cityIndex: decodeNumber(entry, 0),
      isAlias: entry[NUMBER_WIDTH] === ':',
      text: entry.slice(NUMBER_WIDTH + 1),
    }));
}
