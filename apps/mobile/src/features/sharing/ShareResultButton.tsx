import type { Match } from '@table-tennis/contract';
import type { ReactNode } from 'react';

export function ShareResultButton(_props: { match: Match; placement: 'header' | 'footer' }): ReactNode {
  return null;
}
