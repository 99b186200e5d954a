import { getPackedLength, normalizeSearchText, packIntegers, unpackIntegers } from '@table-tennis/contract';
import { escapeNonAscii } from './escapeNonAscii';

/** The bundled city list. It is packed into strings, because as objects it would fill a third of the app's bundle. */
export type CityList = {
  regionCodes: string[];
  /** One record of LOCATION_WIDTHS for each city. */
  locations: string;
  /** The names and aliases, grouped by the start of their search key. Each is '|', its packed tag, and its text. */
  spellings: Record<string, string>;
};

type CityLocation = { regionCode: string; latitude: number; longitude: number };
type Spelling = { cityIndex: number; text: string; isAlias: boolean };

const UNITS_PER_DEGREE = 100;
/** The index of the region code, the latitude and the longitude. */
const LOCATION_WIDTHS = [2, 3, 3];
const LOCATION_LENGTH = getPackedLength(LOCATION_WIDTHS);
/** A spelling's tag is twice its city's index, plus 1 for an alias. */
const TAG_WIDTH = 3;
const LATIN_KEY_PATTERN = /^[a-z]/;

export function encodeCityList(cities: (CityLocation & { name: string; aliases: string[] })[]): CityList {
  const regionCodes = [...new Set(cities.map((city) => city.regionCode))];
  const spellings: CityList['spellings'] = {};
  for (const [cityIndex, { name, aliases }] of cities.entries()) {
    for (const text of [name, ...aliases]) {
      const groupKey = getGroupKey(normalizeSearchText(text));
      // For a non-Latin script, escapes would take more space than they save.
      const storedText = LATIN_KEY_PATTERN.test(groupKey) ? escapeNonAscii(text) : text.replaceAll('%', '%25');
      spellings[groupKey] = (spellings[groupKey] ?? '') + createEntryPrefix(cityIndex, text !== name) + storedText;
    }
  }
  return { regionCodes, locations: cities.map((city) => packLocation(city, regionCodes)).join(''), spellings };
}

export function getCityCount({ locations }: CityList): number {
  return locations.length / LOCATION_LENGTH;
}

export function getCityLocation({ locations, regionCodes }: CityList, cityIndex: number): CityLocation {
  const fields = unpackIntegers(locations, cityIndex * LOCATION_LENGTH, LOCATION_WIDTHS);
  const [regionIndex = 0, latitudeUnits = 0, longitudeUnits = 0] = fields;
  return {
    regionCode: regionCodes[regionIndex] ?? '',
    latitude: (latitudeUnits - 90 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    longitude: (longitudeUnits - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  };
}

export function getCityName({ spellings }: CityList, cityIndex: number): string {
  const entryPrefix = createEntryPrefix(cityIndex, false);
  const entries = Object.values(spellings).find((group) => group.includes(entryPrefix)) ?? '';
  return decodeSpellings(entries).find((spelling) => spelling.cityIndex === cityIndex && !spelling.isAlias)?.text ?? '';
}

/** Returns the spellings that can match a `searchKey` of at least two characters. */
export function listCandidateSpellings({ spellings }: CityList, searchKey: string): Spelling[] {
  return decodeSpellings(spellings[getGroupKey(searchKey)] ?? '');
}

/** Most spellings are Latin, so those are grouped by two letters and the others by one. */
function getGroupKey(searchKey: string): string {
  return searchKey.slice(0, LATIN_KEY_PATTERN.test(searchKey) ? 2 : 1);
}

function packLocation({ regionCode, latitude, longitude }: CityLocation, regionCodes: string[]): string {
  const latitudeUnits = Math.round((latitude + 90) * UNITS_PER_DEGREE);
  const longitudeUnits = Math.round((longitude + 180) * UNITS_PER_DEGREE);
  return packIntegers([regionCodes.indexOf(regionCode), latitudeUnits, longitudeUnits], LOCATION_WIDTHS);
}

function createEntryPrefix(cityIndex: number, isAlias: boolean): string {
  return `|${packIntegers([2 * cityIndex + Number(isAlias)], [TAG_WIDTH])}`;
}

function decodeSpellings(entries: string): Spelling[] {
  return entries
    .split('|')
    .slice(1)
    .map((entry) => {
      const [tag = 0] = unpackIntegers(entry, 0, [TAG_WIDTH]);
      const text = decodeURIComponent(entry.slice(TAG_WIDTH));
      return { cityIndex: Math.floor(tag / 2), isAlias: tag % 2 === 1, text };
    });
}
