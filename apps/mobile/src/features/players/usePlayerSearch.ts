import { normalizeSearchText, SearchTextSchema } from '@table-tennis/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import * as v from 'valibot';
import { useUserRuntime } from '../../runtime/contexts';
import {
  convertToPlayerOption,
  removeRepeatedPlayers,
  usePlayerSuggestions,
  type PlayerOption,
} from './usePlayerSuggestions';

const SEARCH_DEBOUNCE_MS = 200;

type PlayerSearch = { players: PlayerOption[]; isSearching: boolean; hasFailed: boolean; retry: () => void };

/** Matches the cached suggestions at once, and adds the server's results when they arrive. */
export function usePlayerSearch(searchText: string): PlayerSearch {
  const { queries } = useUserRuntime();
  const suggestions = usePlayerSuggestions();
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const parsedText = v.safeParse(SearchTextSchema, debouncedText);
  const search = useQuery(
    queries.players.search.queryOptions({
      input: parsedText.success ? { query: parsedText.output } : skipToken,
      meta: { persistence: 'never' },
    }),
  );

  const searchKey = normalizeSearchText(searchText);
  const isCurrent = debouncedText === searchText;
  return {
    players: removeRepeatedPlayers([
      ...suggestions.filter((player) => normalizeSearchText(player.name).includes(searchKey)),
      ...(isCurrent ? (search.data?.players.map(convertToPlayerOption) ?? []) : []),
    ]),
    isSearching: !isCurrent || search.isLoading,
    hasFailed: isCurrent && search.isError,
    retry: () => void search.refetch(),
  };
}
