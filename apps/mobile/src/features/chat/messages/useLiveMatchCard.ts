import { hasMatchEnded, type MatchCard, type MessageKey } from '@table-tennis/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUserRuntime } from '../../../runtime/contexts';
import { useMatchViewsWhileFocused } from '../../matches/useMatchLists';
import { useIsScreenVisible } from './useIsScreenVisible';

const SPECTATOR_POLL_INTERVAL_MS = 4_000;

/** Returns `card` with the current score. A participant follows the match; another member has no access and polls. */
export function useLiveMatchCard(messageKey: MessageKey, card: MatchCard): MatchCard {
  const { matchStore, queries } = useUserRuntime();
  const { matchId, isParticipant } = card;
  const isOpen = !hasMatchEnded(card);
  const isScreenVisible = useIsScreenVisible();

  const view = useMatchViewsWhileFocused().get(matchId);
  useEffect(() => {
    if (isOpen && isParticipant) return matchStore.followMatch(matchId);
  }, [matchStore, matchId, isOpen, isParticipant]);

  const { data: polledMessage } = useQuery(
    queries.chat.getMessage.queryOptions({
      input: messageKey,
      enabled: card.status === 'live' && !isParticipant && isScreenVisible,
      refetchInterval: SPECTATOR_POLL_INTERVAL_MS,
      gcTime: 0,
      meta: { persistence: 'never' },
    }),
  );

  if (!isOpen) return card;
  if (view === undefined) return polledMessage?.content.kind === 'match' ? polledMessage.content : card;
  const { status, games, winningSide } = view.match;
  return { ...card, status, games, winningSide };
}
