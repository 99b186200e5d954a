import type { MatchView } from '@table-tennis/client';
import type { ReactNode } from 'react';

export function PointAnalysis(_props: { view: MatchView }): ReactNode {
  return null;
}
