import { normalizeSearchText } from '@table-tennis/contract';
import { getDistance } from 'geolib';
import type { Position } from '../../adapters/location';
import type { RegionSelection } from './regions';

const MAX_RESULT_COUNT = 20;

/** `name` is the spelling that matched the search. */
export type City = Position & RegionSelection & { id: number; name: string };

type CityLists = { rows: string[]; spellings: string[] };

/** The lists are large, so they are evaluated on first use and not at app start. */
async function loadCityLists(): Promise<CityLists> {
  return (await import('./cities.generated.json')).default;
}

/** Finds cities by the start of any of their spellings: exact matches first, then by population. */
export async function searchCities(searchText: string): Promise<City[]> {
  const prefix = normalizeSearchText(searchText.replace(/[|\d]/g, ''));
  if (prefix === '') return [];

  const lists = await loadCityLists();
  const exactIndexes: number[] = [];
  const prefixIndexes: number[] = [];
  lists.rows.forEach((row, index) => {
    if (row.includes(`|${prefix}|`)) exactIndexes.push(index);
    else if (row.includes(`|${prefix}`)) prefixIndexes.push(index);
  });
  return [...exactIndexes, ...prefixIndexes].slice(0, MAX_RESULT_COUNT).map((index) => parseCity(lists, index, prefix));
}

export async function findNearestCity(position: Position): Promise<City> {
  const lists = await loadCityLists();
  let nearest = { index: 0, distanceMeters: Infinity };
  lists.rows.forEach((row, index) => {
    const [, latitude, longitude] = row.split('|', 3);
    const distanceMeters = getDistance(position, { latitude: Number(latitude), longitude: Number(longitude) });
    if (distanceMeters < nearest.distanceMeters) nearest = { index, distanceMeters };
  });
  return parseCity(lists, nearest.index, '');
}

function parseCity({ rows, spellings }: CityLists, index: number, prefix: string): City {
  const [regionCode = '', latitude, longitude, ...keys] = (rows[index] ?? '').split('|').slice(0, -1);
  const matchedKey = keys.includes(prefix) ? prefix : (keys.find((key) => key.startsWith(prefix)) ?? '');
  const storedSpelling = spellings[index]?.split('|').find((spelling) => normalizeSearchText(spelling) === matchedKey);
  return {
    id: index,
    name: storedSpelling ?? matchedKey.replace(/(^| )\S/g, (initial) => initial.toUpperCase()),
    countryCode: regionCode.slice(0, 2),
    regionCode,
    latitude: Number(latitude),
    longitude: Number(longitude),
  };
}
