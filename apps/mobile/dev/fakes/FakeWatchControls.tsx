import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, Column, SwitchRow, Text } from '../../src/ui';
import { FakeWatchFace } from './FakeWatchFace';
import type { FakeWatch } from './watch';

export function FakeWatchControls({ watch }: { watch: FakeWatch }): ReactNode {
  const status = useStore(watch.status);
  const isAppInstalled = status === 'reachable' || status === 'unreachable';
  return (
    <Column gap={8}>
      <Text variant="label">Fake watch</Text>
      {isAppInstalled ? (
        <>
          <FakeWatchFace app={watch.app} isPhoneReachable={status === 'reachable'} />
          <SwitchRow
            title="Watch in range"
            isOn={status === 'reachable'}
            onChange={(isInRange) => watch.setStatus(isInRange ? 'reachable' : 'unreachable')}
          />
        </>
      ) : (
        <Button isCompact variant="muted" label="Open the watch app" onPress={() => watch.setStatus('reachable')} />
      )}
    </Column>
  );
}
