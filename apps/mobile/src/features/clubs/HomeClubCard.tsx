import type { ReactNode } from 'react';

export function HomeClubCard(): ReactNode {
  return null;
}
