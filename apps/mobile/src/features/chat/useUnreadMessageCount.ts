import { useQuery } from '@tanstack/react-query';
import { useUserRuntime } from '../../runtime/contexts';

export function useUnreadMessageCount(): number {
  const { data } = useQuery(useUserRuntime().queries.chat.getUnreadCount.queryOptions());
  return data?.unreadCount ?? 0;
}
