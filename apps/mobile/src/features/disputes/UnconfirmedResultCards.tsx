import type { ReactNode } from 'react';

export function UnconfirmedResultCards(): ReactNode {
  return null;
}
