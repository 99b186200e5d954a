import type { Conversation } from '@table-tennis/contract';
import { router } from 'expo-router';
import { useUserRuntime } from '../../../runtime/contexts';
import { useOwnDisplayName } from '../../me/useCurrentUserQuery';
import { getNewMatchHref } from '../../newMatch/preset';

/** Returns the action that opens New match with the members as its sides. Three members leave one slot empty. */
export function useStartMatch({ id: conversationId, otherMembers }: Conversation): () => void {
  const currentUser = { userId: useUserRuntime().userId, name: useOwnDisplayName() };
  const players = [currentUser, ...otherMembers.map(({ userId, displayName }) => ({ userId, name: displayName }))];
  const type = players.length > 2 ? 'doubles' : 'singles';
  const sideSize = type === 'doubles' ? 2 : 1;
  const lineup = { sideA: players.slice(0, sideSize), sideB: players.slice(sideSize) };
  return () => router.push(getNewMatchHref({ type, conversationId, ...lineup }));
}
