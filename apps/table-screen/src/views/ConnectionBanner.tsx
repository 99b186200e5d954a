import type { ReactNode } from 'react';
import { useTexts } from '../texts/TextsProvider';

export function ConnectionBanner(): ReactNode {
  return (
    <p role="status" className="connection-banner">
      {useTexts().waitingForConnection}
    </p>
  );
}
