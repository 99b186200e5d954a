import { createRoot } from 'react-dom/client';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { FakeButtonControls } from '../fakes/FakeButtonControls';
import { FakeWatchControls } from '../fakes/FakeWatchControls';
import { DevicePanel } from './DevicePanel';

/** The panel has its own React root, so the app needs no hook for it. */
export function mountDevicePanel(adapters: FakeAdapters): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <DevicePanel>
      <FakeWatchControls watch={adapters.watch} />
      <FakeButtonControls bluetooth={adapters.bluetooth} />
    </DevicePanel>,
  );
}
