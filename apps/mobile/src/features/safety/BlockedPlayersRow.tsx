import type { ReactNode } from 'react';

export function BlockedPlayersRow(): ReactNode {
  return null;
}
