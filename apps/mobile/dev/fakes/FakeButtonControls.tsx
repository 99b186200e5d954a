import type { ReactNode } from 'react';
import type { FakeBluetooth } from './bluetooth';

export function FakeButtonControls(_props: { bluetooth: FakeBluetooth }): ReactNode {
  return null;
}
