import { useLingui } from '@lingui/react/macro';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { DiscoveredPeripheral } from '../../../adapters/bluetooth';
import { Button, CardList, IconTile, ListRow, SkeletonList } from '../../../ui';
import { ButtonHero } from '../ButtonHero';
import { PairingFrame } from './PairingFrame';
import { useButtonScan } from './useButtonScan';

const STRONG_SIGNAL_RSSI = -65;

type ScanStepProps = { onSelect: (peripheral: DiscoveredPeripheral) => void; onScanAgain: () => void };

export function ScanStep({ onSelect, onScanAgain }: ScanStepProps): ReactNode {
  const { t } = useLingui();
  const { peripherals, isScanning } = useButtonScan();
  const isEmpty = peripherals.length === 0;
  const footer = !isScanning && (
    <Button variant={isEmpty ? 'accent' : 'outline'} icon={RefreshCw} label={t`Search again`} onPress={onScanAgain} />
  );

  if (isEmpty && !isScanning) {
    return (
      <PairingFrame stepNumber={1} footer={footer}>
        <ButtonHero
          isFullHeight
          errorIcon={SearchX}
          title={t`No button found`}
          message={t`Check its battery, and that it isn’t connected to another phone. To switch an iTag on, hold it until it beeps.`}
        />
      </PairingFrame>
    );
  }
  return (
    <PairingFrame stepNumber={1} footer={footer}>
      <ButtonHero
        title={isEmpty ? t`Searching…` : t`Choose your button`}
        message={t`Hold it close to your phone.`}
        isBusy={isScanning}
      />
      {isEmpty ? (
        <SkeletonList rowCount={2} />
      ) : (
        <CardList>
          {peripherals.map((peripheral) => (
            <ListRow
              key={peripheral.id}
              leading={<IconTile source={CircleDot} />}
              title={peripheral.name ?? t`Scoring button`}
              subtitle={peripheral.rssi >= STRONG_SIGNAL_RSSI ? t`Strong signal` : t`Weak signal`}
              onPress={() => onSelect(peripheral)}
            />
          ))}
        </CardList>
      )}
    </PairingFrame>
  );
}
