import type { ReactNode } from 'react';

export function NotificationHandler(): ReactNode {
  return null;
}
