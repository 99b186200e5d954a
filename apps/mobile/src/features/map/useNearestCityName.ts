import { skipToken, useQuery } from '@tanstack/react-query';
import type { Position } from '../../adapters/location';
import { findNearestCity } from '../geography/cities';

/** Undefined while `position` is null or the city list loads. */
export function useNearestCityName(position: Position | null): string | undefined {
  const { data: city } = useQuery({
    queryKey: ['nearestCity', position],
    queryFn: position === null ? skipToken : () => findNearestCity(position),
    staleTime: 'static',
    gcTime: 0,
    meta: { persistence: 'never' },
  });
  return city?.name;
}
