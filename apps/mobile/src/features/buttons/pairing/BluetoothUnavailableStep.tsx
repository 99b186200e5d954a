import { useLingui } from '@lingui/react/macro';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useAdapters } from '../../../runtime/contexts';
import { Button, navigateBack, TextButton } from '../../../ui';
import { ButtonHero } from '../ButtonHero';
import { PairingFrame } from './PairingFrame';

type BluetoothUnavailableStepProps = { status: 'off' | 'denied' | 'unsupported'; onRetry: () => void };

export function BluetoothUnavailableStep({ status, onRetry }: BluetoothUnavailableStepProps): ReactNode {
  const { t } = useLingui();
  const { externalLinks } = useAdapters();
  const texts = {
    off: {
      title: t`Bluetooth is off`,
      message: t`Turn it on in your phone’s settings. The search then starts by itself.`,
    },
    denied: {
      title: t`No access to Bluetooth`,
      message: t`Allow it in the settings. Older phones need the location permission for it.`,
    },
    unsupported: {
      title: t`This phone can’t connect to a button`,
      message: t`It has no Bluetooth Low Energy. You can still score on its screen.`,
    },
  };
  const footers = {
    off: null,
    denied: (
      <>
        <Button label={t`Open settings`} onPress={externalLinks.openSystemSettings} />
        <TextButton label={t`Try again`} onPress={onRetry} />
      </>
    ),
    unsupported: <Button variant="outline" label={t`Close`} onPress={navigateBack} />,
  };
  return (
    <PairingFrame stepNumber={1} footer={footers[status]}>
      <ButtonHero isFullHeight errorIcon={BluetoothOff} {...texts[status]} />
    </PairingFrame>
  );
}
