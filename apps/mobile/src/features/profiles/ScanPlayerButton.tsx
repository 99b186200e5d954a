import { useLingui } from '@lingui/react/macro';
import type { PlayerSummary } from '@table-tennis/contract';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactNode } from 'react';
import { IconButton, PickerModal } from '../../ui';
import { PlayerScanner, type PlayerScannerProps } from './PlayerScanner';

/** Inside a modal, render `PlayerScanner` instead: iOS leaves a modal open that unmounts together with a nested one. */
export function ScanPlayerButton({ onPlayerScanned }: PlayerScannerProps): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);

  function handlePlayerScanned(player: PlayerSummary): void {
    setIsOpen(false);
    onPlayerScanned(player);
  }

  return (
    <>
      <IconButton variant="tonal" icon={ScanQrCode} label={t`Scan a player code`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerModal title={t`Scan a player code`} onClose={() => setIsOpen(false)}>
          <PlayerScanner onPlayerScanned={handlePlayerScanned} />
        </PickerModal>
      )}
    </>
  );
}
