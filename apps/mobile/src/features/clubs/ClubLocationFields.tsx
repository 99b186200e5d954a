import { useLingui } from '@lingui/react/macro';
import { CLUB_LIMITS } from '@table-tennis/contract';
import { getDistance } from 'geolib';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useStore } from 'zustand';
import type { Position } from '../../adapters/location';
import { useAppRuntime } from '../../runtime/contexts';
import { CardList, FieldError, FormTextField, LabeledGroup, ListRow } from '../../ui';
import { findNearestCity, type City } from '../geography/cities';
import { CityPicker } from '../geography/CityPicker';
import { getRegionName } from '../geography/regions';
import { PositionPicker } from '../map/PositionPicker';
import type { ClubFormControl } from './clubForm';

/** A pin that moves less than this keeps its city and region, even if another city's centre is nearer. */
const SAME_CITY_DISTANCE_METERS = 15_000;

export function ClubLocationFields({ control }: { control: ClubFormControl }): ReactNode {
  const { t } = useLingui();
  const { language } = useStore(useAppRuntime().locale);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);
  const { field: cityField } = useController({ control, name: 'city' });
  const { field: locationField, fieldState } = useController({ control, name: 'location' });
  const location = locationField.value;
  const { cityMaxLength } = CLUB_LIMITS;

  function setCity({ name, regionCode, latitude, longitude }: City): void {
    cityField.onChange(name);
    locationField.onChange({ regionCode, latitude, longitude });
    setIsCityPickerOpen(false);
  }

  function movePin(position: Position): void {
    const isInSameCity = location !== null && getDistance(location, position) < SAME_CITY_DISTANCE_METERS;
    if (isInSameCity) locationField.onChange({ ...location, ...position });
    else setCity({ ...findNearestCity(position), ...position });
  }

  return (
    <>
      <LabeledGroup label={t`Where you play`}>
        <CardList>
          <ListRow
            icon={MapPin}
            title={cityField.value.trim() === '' ? t`Choose a city` : cityField.value}
            subtitle={location === null ? undefined : getRegionName(location.regionCode, language)}
            onPress={() => setIsCityPickerOpen(true)}
          />
        </CardList>
        <FieldError message={fieldState.invalid ? t`Choose a city or use your location.` : undefined} />
        <PositionPicker position={location} onChange={movePin} />
      </LabeledGroup>
      {location !== null && (
        <FormTextField
          control={control}
          name="city"
          label={t`Town or district`}
          invalidMessage={t`Enter a town or district of up to ${cityMaxLength} characters.`}
          autoCapitalize="words"
        />
      )}
      {isCityPickerOpen && <CityPicker onSelect={setCity} onClose={() => setIsCityPickerOpen(false)} />}
    </>
  );
}
