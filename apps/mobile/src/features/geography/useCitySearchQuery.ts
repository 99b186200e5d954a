import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { searchCities, type City } from './cities';

export function useCitySearchQuery(searchText: string): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ['citySearch', searchText],
    queryFn: () => searchCities(searchText),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}
