import type { ReactNode } from 'react';
import type { FakeWatch } from './watch';

export function FakeWatchControls(_props: { watch: FakeWatch }): ReactNode {
  return null;
}
