import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAdapters, useUserRuntime } from '../../runtime/contexts';
import { Banner, Button, CardList, IconTile, LabeledGroup, ListRow } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';
import { DeviceRow } from '../devices/DeviceRow';
import { DeviceSheet } from '../devices/DeviceSheet';
import { SpokenScoreRow } from '../speech/SpokenScoreRow';
import { ButtonHero } from './ButtonHero';
import { MAX_BUTTON_COUNT } from './buttonPairings';
import { BUTTON_SIDE_NAMES, ButtonSideField } from './ButtonSideField';
import { GestureGuide } from './GestureGuide';
import { usePairedButtons } from './usePairedButtons';

function openPairing(): void {
  router.push('/settings/pair-button');
}

export function ButtonDeviceSection(): ReactNode {
  const { t } = useLingui();
  const { buttonService } = useUserRuntime().services;
  const guardStorageError = useStorageErrorGuard();
  const buttons = usePairedButtons();
  const [selectedDeviceId, setSelectedDeviceId] = useState<string | null>(null);
  const selectedButton = buttons.find(({ deviceId }) => deviceId === selectedDeviceId);
  const [firstButton] = buttons;

  if (firstButton === undefined) {
    return (
      <LabeledGroup label={t`Scoring buttons`}>
        <ButtonHero
          title={t`Score with one press`}
          message={t`Pair a Bluetooth button and leave your phone in your bag.`}
        >
          <Button label={t`Pair a button`} icon={Plus} onPress={openPairing} style={{ marginTop: 10 }} />
        </ButtonHero>
      </LabeledGroup>
    );
  }

  const hasOneProtocol = buttons.every(({ protocol }) => protocol === firstButton.protocol);
  return (
    <>
      <LabeledGroup label={t`Scoring buttons`}>
        <BluetoothBanner />
        <CardList>
          {buttons.map(({ device, isConnected, side }) => (
            <DeviceRow
              key={device.id}
              device={device}
              isConnected={isConnected}
              detail={t(BUTTON_SIDE_NAMES[side])}
              onPress={() => setSelectedDeviceId(device.id)}
            />
          ))}
          {buttons.length < MAX_BUTTON_COUNT && (
            <ListRow
              leading={<IconTile source={Plus} />}
              color="primary"
              title={t`Pair a second button`}
              subtitle={t`One for each side`}
              onPress={openPairing}
            />
          )}
        </CardList>
      </LabeledGroup>
      <LabeledGroup label={t`How to score`}>
        <GestureGuide protocol={hasOneProtocol ? firstButton.protocol : undefined} />
      </LabeledGroup>
      <CardList>
        <SpokenScoreRow />
      </CardList>
      {selectedButton !== undefined && (
        <DeviceSheet
          device={selectedButton.device}
          onForget={() => buttonService.forgetButton(selectedButton.deviceId)}
          onClose={() => setSelectedDeviceId(null)}
        >
          <ButtonSideField
            side={selectedButton.side}
            onChange={(side) => guardStorageError(() => buttonService.assignSide(selectedButton.deviceId, side))}
          />
        </DeviceSheet>
      )}
    </>
  );
}

function BluetoothBanner(): ReactNode {
  const { t } = useLingui();
  const { bluetooth, externalLinks } = useAdapters();
  const status = useStore(bluetooth.status);
  if (status === 'off')
    return <Banner tone="warning" icon={BluetoothOff} message={t`Turn on Bluetooth to use your button.`} />;
  if (status !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon={BluetoothOff}
      message={t`No access to Bluetooth`}
      action={{ label: t`Allow`, onPress: externalLinks.openSystemSettings }}
    />
  );
}
