import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PressKind } from '../../src/features/buttons/buttonDecoder';
import { Button, Card, Column, Row, SwitchRow, Text } from '../../src/ui';
import type { FakeBluetooth } from './bluetooth';
import type { FakeButton } from './buttonPeripherals';

const LOW_BATTERY_PERCENT = 9;
const CHARGED_BATTERY_PERCENT = 84;
const PRESSES: { kind: PressKind; label: string }[] = [
  { kind: 'single', label: '1×' },
  { kind: 'double', label: '2×' },
  { kind: 'long', label: 'Undo' },
];

export function FakeButtonControls({ bluetooth }: { bluetooth: FakeBluetooth }): ReactNode {
  const status = useStore(bluetooth.status);
  return (
    <Column gap={8}>
      <PeripheralControls button={bluetooth.uartButton} />
      <PeripheralControls button={bluetooth.iTag} />
      <SwitchRow
        title="Bluetooth"
        isOn={status !== 'off'}
        onChange={(isOn) => bluetooth.setStatus(isOn ? 'on' : 'off')}
      />
    </Column>
  );
}

function PeripheralControls({ button }: { button: FakeButton }): ReactNode {
  const { isConnected, isInRange, batteryPercent } = useStore(button.state);
  return (
    <Card role="group" aria-label={button.name} gap={0} style={{ padding: 10, paddingBottom: 0 }}>
      <Text variant="captionStrong">{button.name}</Text>
      <Text variant="caption" color={isConnected ? 'positive' : 'textMuted'}>
        {isConnected ? 'Link up' : 'Link down'}
      </Text>
      <Row gap={6} style={{ marginTop: 6 }}>
        {PRESSES.map(({ kind, label }) => (
          <Button
            key={kind}
            variant="tonal"
            isCompact
            label={label}
            style={{ flexGrow: 1, paddingHorizontal: 6 }}
            onPress={() => button.sendPress(kind)}
          />
        ))}
      </Row>
      <SwitchRow title="In range" isOn={isInRange} onChange={button.setIsInRange} />
      {batteryPercent !== null && (
        <SwitchRow
          title="Low battery"
          isOn={batteryPercent <= LOW_BATTERY_PERCENT}
          onChange={(isLow) => button.setBatteryPercent(isLow ? LOW_BATTERY_PERCENT : CHARGED_BATTERY_PERCENT)}
        />
      )}
    </Card>
  );
}
