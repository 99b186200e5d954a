import { useLingui } from '@lingui/react/macro';
import type { Club } from '@table-tennis/contract';
import { useAdapters } from '../../runtime/contexts';

/** Returns a function that opens the system's share sheet with the club's link. */
export function useClubSharing({ name, url }: Club): () => void {
  const { t } = useLingui();
  const { sharing } = useAdapters();
  return () => void sharing.shareText(t`Play table tennis at ${name}: ${url}`).catch(console.warn);
}
