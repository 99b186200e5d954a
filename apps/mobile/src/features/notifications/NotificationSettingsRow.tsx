import type { ReactNode } from 'react';

export function NotificationSettingsRow(): ReactNode {
  return null;
}
