import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Position, PositionResult } from '../../adapters/location';
import { useAdapters } from '../../runtime/contexts';

export type LocateMutation = UseMutationResult<PositionResult['status'], Error, void>;

/**
 * Requests the phone's position, and the permission if it is undecided. A denied request is repeated when the player
 * returns from granting the permission in the system settings.
 */
export function useLocateMutation(onFound: (position: Position) => void): LocateMutation {
  const { location, appState } = useAdapters();
  const mutation = useMutation({
    async mutationFn() {
      const result = await location.requestPosition();
      if (result.status === 'found') onFound(result.position);
      return result.status;
    },
  });

  const { data: status, mutate } = mutation;
  useEffect(() => {
    if (status !== 'denied') return;
    async function retryIfGranted(): Promise<void> {
      if (appState.getState().isInForeground && (await location.hasPermission())) mutate();
    }
    return appState.subscribe(() => void retryIfGranted());
  }, [status, mutate, appState, location]);

  return mutation;
}
