import type { ReactNode } from 'react';

export function WatchSettingsRow(): ReactNode {
  return null;
}
