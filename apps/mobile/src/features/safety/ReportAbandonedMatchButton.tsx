import type { Match } from '@table-tennis/contract';
import type { ReactNode } from 'react';

export function ReportAbandonedMatchButton(_props: { match: Match }): ReactNode {
  return null;
}
