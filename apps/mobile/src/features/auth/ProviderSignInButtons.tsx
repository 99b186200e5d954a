import type { ReactNode } from 'react';

export function ProviderSignInButtons(): ReactNode {
  return null;
}
