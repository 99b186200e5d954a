import type { ReactNode } from 'react';

export function CoachProfileRow(): ReactNode {
  return null;
}
