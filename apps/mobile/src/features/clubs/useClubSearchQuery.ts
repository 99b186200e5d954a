import { normalizeSearchText, type ClubSummary, type Coordinates } from '@table-tennis/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUserRuntime } from '../../runtime/contexts';
import { searchCities } from '../geography/cities';

/** Returns null unless `searchText` is a city's whole name, in any language. */
function findCityCenter(searchText: string): Coordinates | null {
  const [city] = searchCities(searchText);
  if (city === undefined || normalizeSearchText(city.name) !== normalizeSearchText(searchText)) return null;
  return { latitude: city.latitude, longitude: city.longitude };
}

/** Without `searchText`, it lists the clubs of the player's region. */
export function useClubSearchQuery(searchText: string | undefined): UseQueryResult<{ clubs: ClubSummary[] }> {
  const { api, queries } = useUserRuntime();
  return useQuery({
    queryKey: queries.clubs.search.queryKey({ input: { query: searchText } }),
    queryFn({ signal }) {
      const cityCenter = searchText === undefined ? null : findCityCenter(searchText);
      return api.clubs.search({ query: searchText, ...cityCenter }, { signal });
    },
    meta: { persistence: 'never' },
  });
}
