import type { ReactNode } from 'react';

export function ButtonSettingsRow(): ReactNode {
  return null;
}
