import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DiscoveredPeripheral } from '../../../adapters/bluetooth';
import { useAdapters } from '../../../runtime/contexts';
import { Button } from '../../../ui';
import { ButtonHero } from '../ButtonHero';
import { MAX_BUTTON_COUNT } from '../buttonPairings';
import { GestureGuide } from '../GestureGuide';
import { usePairedButtons } from '../usePairedButtons';
import { BluetoothUnavailableStep } from './BluetoothUnavailableStep';
import { PairingFrame } from './PairingFrame';
import { ScanStep } from './ScanStep';
import { TestStep } from './TestStep';

export function PairButtonScreen(): ReactNode {
  const { t } = useLingui();
  const { bluetooth } = useAdapters();
  const status = useStore(bluetooth.status);
  const buttonCount = usePairedButtons().length;
  const [isScanAllowed, setIsScanAllowed] = useState<boolean | null>(null);
  const [scanCount, setScanCount] = useState(0);
  const [peripheral, setPeripheral] = useState<DiscoveredPeripheral | null>(null);
  const requestPermission = (): void => void bluetooth.requestScanPermission().then(setIsScanAllowed, console.warn);

  if (peripheral !== null) return <TestStep peripheral={peripheral} onChooseAnother={() => setPeripheral(null)} />;
  if (buttonCount >= MAX_BUTTON_COUNT) return <Redirect href="/settings/devices" />;
  if (isScanAllowed === false) return <BluetoothUnavailableStep status="denied" onRetry={requestPermission} />;

  if (isScanAllowed === null || status === 'unknown') {
    const footer = (
      <Button
        label={t`Search for buttons`}
        icon={BluetoothSearching}
        isLoading={isScanAllowed !== null}
        onPress={requestPermission}
      />
    );
    return (
      <PairingFrame footer={footer}>
        <ButtonHero
          title={t`Switch your button on`}
          message={t`A Puck.js with our firmware or an iTag key finder will work. The app needs Bluetooth to find it.`}
        />
        <GestureGuide />
      </PairingFrame>
    );
  }
  if (status !== 'on') return <BluetoothUnavailableStep status={status} onRetry={requestPermission} />;
  return <ScanStep key={scanCount} onSelect={setPeripheral} onScanAgain={() => setScanCount(scanCount + 1)} />;
}
