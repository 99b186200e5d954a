import type { ReactNode } from 'react';

export function Paywall(_props: { reason: 'quota' | 'statistics' | 'coach' }): ReactNode {
  return null;
}
