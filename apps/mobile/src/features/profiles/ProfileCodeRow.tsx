import type { ReactNode } from 'react';

export function ProfileCodeRow(): ReactNode {
  return null;
}
