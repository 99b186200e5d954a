import type { ReactNode } from 'react';

export function SpokenScoreRow(): ReactNode {
  return null;
}
