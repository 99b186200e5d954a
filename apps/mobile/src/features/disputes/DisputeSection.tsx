import type { Match } from '@table-tennis/contract';
import type { ReactNode } from 'react';

export function DisputeSection(_props: { match: Match }): ReactNode {
  return null;
}
