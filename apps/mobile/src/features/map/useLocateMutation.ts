import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Position, PositionResult } from '../../adapters/location';
import { useAdapters } from '../../runtime/contexts';

export type LocateMutation = UseMutationResult<PositionResult['status'], Error, void>;

/** Requests the phone's position, and the permission if it is undecided. */
export function useLocateMutation(onFound: (position: Position) => void): LocateMutation {
  const { location } = useAdapters();
  return useMutation({
    async mutationFn() {
      const result = await location.requestPosition();
      if (result.status === 'found') onFound(result.position);
      return result.status;
    },
  });
}
