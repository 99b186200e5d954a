import type { ReactNode } from 'react';

export function HelpAndLegalRow(): ReactNode {
  return null;
}
