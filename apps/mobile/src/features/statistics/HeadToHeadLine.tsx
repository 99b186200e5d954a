import type { ReactNode } from 'react';

export function HeadToHeadLine(_props: { opponentId: string }): ReactNode {
  return null;
}
