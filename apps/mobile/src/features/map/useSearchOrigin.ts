import { createStoredValue, type StoredFormat } from '@table-tennis/client';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import type { Position } from '../../adapters/location';
import { useUserRuntime } from '../../runtime/contexts';
import { useStorageErrorGuard } from '../common/errorMessages';

/** Where distances are measured from. `cityName` is null at the phone's own position. */
export type SearchOrigin = { position: Position; cityName: string | null };

type SearchOriginState = {
  /** Undefined while it loads; null without a chosen city and without the phone's position. */
  origin: SearchOrigin | null | undefined;
  setOrigin: (origin: SearchOrigin) => void;
};

const QUERY_KEY = ['searchOrigin'];

const chosenOriginFormat: StoredFormat<SearchOrigin> = {
  schema: v.object({ position: v.object({ latitude: v.number(), longitude: v.number() }), cityName: v.string() }),
  migrations: [],
};

export function convertCityToOrigin({ name, latitude, longitude }: Position & { name: string }): SearchOrigin {
  return { position: { latitude, longitude }, cityName: name };
}

/** Returns the stored city if there is one, or else the phone's position, which is never stored. Shows no prompt. */
export function useSearchOrigin(): SearchOriginState {
  const { adapters, storage, queryClient } = useUserRuntime();
  const guardStorageError = useStorageErrorGuard();
  const chosenOrigin = createStoredValue(storage, 'searchOrigin', chosenOriginFormat);

  async function findOrigin(): Promise<SearchOrigin | null> {
    const storedOrigin = chosenOrigin.read();
    if (storedOrigin !== null || !(await adapters.location.hasPermission())) return storedOrigin;
    const result = await adapters.location.requestPosition();
    if (result.status === 'found') return { position: result.position, cityName: null };
    // Indoors a new fix often fails, so the cached origin is the fallback.
    return queryClient.getQueryData<SearchOrigin | null>(QUERY_KEY) ?? null;
  }

  const query = useQuery({ queryKey: QUERY_KEY, queryFn: findOrigin, staleTime: 0, meta: { persistence: 'never' } });

  function setOrigin(origin: SearchOrigin): void {
    guardStorageError(() => (origin.cityName === null ? chosenOrigin.remove() : chosenOrigin.write(origin)));
    // A position fix that is still pending must not replace the choice.
    void queryClient.cancelQueries({ queryKey: QUERY_KEY }).then(() => queryClient.setQueryData(QUERY_KEY, origin));
  }

  return { origin: query.isPending ? undefined : (query.data ?? null), setOrigin };
}
