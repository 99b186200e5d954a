import type { ReactNode } from 'react';

export function UpcomingProposalCards(): ReactNode {
  return null;
}
