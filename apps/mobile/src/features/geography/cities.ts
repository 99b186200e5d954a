import { normalizeSearchText } from '@table-tennis/contract';
import { getDistance } from 'geolib';
import type { Position } from '../../adapters/location';
import { METERS_PER_LATITUDE_DEGREE } from '../map/mapRegions';
import { getCityCount, getCityLocation, getCityName, listCandidateSpellings, type CityList } from './cityList';
import type { RegionSelection } from './regions';

export const MIN_CITY_SEARCH_LENGTH = 2;
const MAX_RESULT_COUNT = 20;

/** `name` is the spelling that matched the search. */
export type City = Position & RegionSelection & { id: number; name: string };

/** The list is large, so it is evaluated on first use and not at app start. Its cities are in order of population. */
function loadCityList(): CityList {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates an inline require lazily.
  return require<CityList>('./cities.generated.json');
}

function getCity(list: CityList, cityIndex: number, name: string): City {
  const location = getCityLocation(list, cityIndex);
  return { ...location, id: cityIndex, name, countryCode: location.regionCode.slice(0, 2) };
}

/** Finds cities by the start of any of their spellings: exact matches first, then by population. */
export function searchCities(searchText: string): City[] {
  const searchKey = normalizeSearchText(searchText);
  if (searchKey.length < MIN_CITY_SEARCH_LENGTH) return [];

  const list = loadCityList();
  const spellings = listCandidateSpellings(list, searchKey)
    .map((spelling) => ({ ...spelling, key: normalizeSearchText(spelling.text) }))
    .filter(({ key }) => key.startsWith(searchKey))
    .sort((first, second) => first.cityIndex - second.cityIndex || Number(first.isAlias) - Number(second.isAlias));

  const nameByCityIndex = new Map<number, string>();
  for (const { cityIndex, text } of [...spellings.filter(({ key }) => key === searchKey), ...spellings]) {
    if (!nameByCityIndex.has(cityIndex)) nameByCityIndex.set(cityIndex, text);
  }
  return [...nameByCityIndex].slice(0, MAX_RESULT_COUNT).map(([cityIndex, name]) => getCity(list, cityIndex, name));
}

export function findNearestCity(position: Position): City {
  const list = loadCityList();
  let nearest = { cityIndex: 0, distanceMeters: Infinity };
  for (let cityIndex = 0; cityIndex < getCityCount(list); cityIndex += 1) {
    const location = getCityLocation(list, cityIndex);
    const minDistanceMeters = Math.abs(location.latitude - position.latitude) * METERS_PER_LATITUDE_DEGREE;
    if (minDistanceMeters > nearest.distanceMeters) continue;
    const distanceMeters = getDistance(position, location);
    if (distanceMeters < nearest.distanceMeters) nearest = { cityIndex, distanceMeters };
  }
  return getCity(list, nearest.cityIndex, getCityName(list, nearest.cityIndex));
}
