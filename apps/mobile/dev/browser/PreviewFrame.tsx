import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { FakeButtonControls } from '../fakes/FakeButtonControls';
import { FakeWatchControls } from '../fakes/FakeWatchControls';
import { DevicePanel } from './DevicePanel';

export function createPreviewFrame(adapters: FakeAdapters): ComponentType<PropsWithChildren> {
  return function PreviewFrame({ children }: PropsWithChildren): ReactNode {
    return (
      <View style={{ flex: 1 }}>
        {children}
        <DevicePanel>
          <FakeWatchControls watch={adapters.watch} />
          <FakeButtonControls bluetooth={adapters.bluetooth} />
        </DevicePanel>
      </View>
    );
  };
}
