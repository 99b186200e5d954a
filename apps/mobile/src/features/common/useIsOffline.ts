import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';

/** True without a network, and also on a network that does not reach the server. */
export function useIsOffline(): boolean {
  const { adapters, serverStatus } = useUserRuntime();
  const isOnline = useStore(adapters.network, (network) => network.isOnline);
  const isReachable = useStore(serverStatus, (status) => status.isReachable);
  return !isOnline || !isReachable;
}
