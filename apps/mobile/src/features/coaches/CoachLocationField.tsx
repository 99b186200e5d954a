import { useLingui } from '@lingui/react/macro';
import type { CoachProfileInputSchema } from '@table-tennis/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState, type ReactNode } from 'react';
import type * as v from 'valibot';
import { CardList, RadioRow, Text } from '../../ui';
import { CityPicker } from '../geography/CityPicker';
import { VenuePicker } from '../venues/VenuePicker';
import { useVenueName } from '../venues/venueTexts';

type CoachLocation = v.InferInput<typeof CoachProfileInputSchema>['location'];

type CoachLocationFieldProps = {
  location: CoachLocation | undefined;
  /** The name of the saved profile's city or venue. */
  savedName: string | null;
  onChange: (location: CoachLocation) => void;
};

export function CoachLocationField({ location, savedName, onChange }: CoachLocationFieldProps): ReactNode {
  const { t } = useLingui();
  const getVenueName = useVenueName();
  const [venueName, setVenueName] = useState(savedName);
  const [openPicker, setOpenPicker] = useState<CoachLocation['kind'] | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  return (
    <>
      <CardList>
        <RadioRow
          icon={MapPin}
          title={t`Anywhere in a city`}
          subtitle={location?.kind === 'city' ? location.name : undefined}
          isSelected={location?.kind === 'city'}
          onSelect={() => setOpenPicker('city')}
        />
        <RadioRow
          icon={Warehouse}
          title={t`At a club or venue`}
          subtitle={location?.kind === 'venue' ? getVenueName({ name: venueName }) : undefined}
          isSelected={location?.kind === 'venue'}
          onSelect={() => setOpenPicker('venue')}
        />
      </CardList>
      <Text variant="caption" color="textMuted">{t`Every player can see this on the map.`}</Text>
      {openPicker === 'city' && (
        <CityPicker
          onClose={closePicker}
          onSelect={({ name, latitude, longitude }) => {
            onChange({ kind: 'city', name, latitude, longitude });
            closePicker();
          }}
        />
      )}
      {openPicker === 'venue' && (
        <VenuePicker
          onClose={closePicker}
          onSelect={({ id, name }) => {
            onChange({ kind: 'venue', venueId: id });
            setVenueName(name);
            closePicker();
          }}
        />
      )}
    </>
  );
}
