import type { ReactNode } from 'react';

export function LocationSharingRow(): ReactNode {
  return null;
}
