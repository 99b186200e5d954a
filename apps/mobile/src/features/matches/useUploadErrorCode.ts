import type { UploadErrorCode } from '@table-tennis/client';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';

/** Null unless the match has pending operations whose latest upload failed. */
export function useUploadErrorCode(matchId: string): UploadErrorCode | null {
  const { matchStore } = useUserRuntime();
  const errorCode = useStore(matchStore.uploadErrors, (errors) => errors.get(matchId) ?? null);
  return useStore(matchStore.views, (views) => (views.get(matchId)?.isUploaded === false ? errorCode : null));
}
