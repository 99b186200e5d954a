import type { PlayerSummary } from '@table-tennis/contract';
import type { ReactNode } from 'react';

export function ScanPlayerButton(_props: { onPlayerScanned: (player: PlayerSummary) => void }): ReactNode {
  return null;
}
