import { useLingui } from '@lingui/react/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import type { Position } from '../../adapters/location';
import { useAdapters } from '../../runtime/contexts';
import { Button, Column, Text } from '../../ui';
import { LocateFailureBanner } from './LocateFailureBanner';
import { MapCard } from './MapCard';
import { IconPin } from './MapPins';
import { useLocateMutation } from './useLocateMutation';

type PositionPickerProps = { position: Position | null; onChange: (position: Position) => void };

/** Sets a position by a tap on the map or from the phone's location. The map appears once there is a position. */
export function PositionPicker({ position, onChange }: PositionPickerProps): ReactNode {
  const { t } = useLingui();
  const { map } = useAdapters();
  const locate = useLocateMutation(onChange);
  return (
    <Column gap={8}>
      {position !== null && map.isAvailable() && <PinMap position={position} onChange={onChange} />}
      <Button
        variant="tonal"
        isCompact
        icon={LocateFixed}
        label={t`Use my location`}
        isLoading={locate.isPending}
        onPress={locate.mutate}
      />
      {locate.data === 'found' && !map.isAvailable() && (
        <Text role="status" variant="caption" color="positive">{t`Set to where you are now.`}</Text>
      )}
      <LocateFailureBanner locate={locate} />
    </Column>
  );
}

function PinMap({ position, onChange }: PositionPickerProps & { position: Position }): ReactNode {
  const { t } = useLingui();
  // The map stays still after a tap, and follows a position that was set in any other way.
  const [lastTap, setLastTap] = useState<{ position: Position; center: Position } | null>(null);
  const isTapped =
    lastTap?.position.latitude === position.latitude && lastTap.position.longitude === position.longitude;
  const center = isTapped ? lastTap.center : position;

  function movePin(tappedPosition: Position): void {
    setLastTap({ position: tappedPosition, center });
    onChange(tappedPosition);
  }

  return (
    <>
      <MapCard
        center={center}
        height={220}
        marker={{ key: 'pin', position, label: t`Chosen position`, content: <IconPin icon={MapPin} isSelected /> }}
        onPress={movePin}
      />
      <Text variant="caption" color="textMuted">{t`Tap the map to move the pin.`}</Text>
    </>
  );
}
