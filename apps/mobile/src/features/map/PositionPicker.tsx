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

type PositionPickerProps = {
  position: Position | null;
  /** What the map shows while `position` is null. Without either, there is no map. */
  initialCenter?: Position;
  onChange: (position: Position) => void;
};

/** Sets a position by a tap on the map or from the phone's location. */
export function PositionPicker({ position, initialCenter, onChange }: PositionPickerProps): ReactNode {
  const { t } = useLingui();
  const { map } = useAdapters();
  const locate = useLocateMutation(onChange);
  // The map stays still after a tap, and follows a position that was set in any other way.
  const [lastTap, setLastTap] = useState<{ position: Position; center: Position } | null>(null);
  const isSetByTap =
    lastTap !== null &&
    lastTap.position.latitude === position?.latitude &&
    lastTap.position.longitude === position.longitude;
  const center = isSetByTap ? lastTap.center : (position ?? initialCenter);
  const pin = <IconPin icon={MapPin} isSelected />;

  return (
    <Column gap={8}>
      {center !== undefined && map.isAvailable() && (
        <>
          <MapCard
            center={center}
            height={200}
            marker={position === null ? undefined : { key: 'pin', position, label: t`Chosen position`, content: pin }}
            onPress={(tappedPosition) => {
              setLastTap({ position: tappedPosition, center });
              onChange(tappedPosition);
            }}
          />
          <Text variant="caption" color="textMuted">{t`Tap the map to set the pin.`}</Text>
        </>
      )}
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
