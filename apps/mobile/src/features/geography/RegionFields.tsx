import { useLingui } from '@lingui/react/macro';

import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { Banner, Button, CardList, ListRow, Text } from '../../ui';
import { useLocateMutation } from '../map/useLocateMutation';
import { AreaPicker } from './AreaPicker';
import { findNearestCity } from './cities';
import { getDefaultRegion, getRegionName, listCountries, listRegions, type RegionSelection } from './regions';

type RegionFieldsProps = {
  /** An empty code means that nothing is chosen. */
  value: RegionSelection;
  onChange: (value: RegionSelection) => void;
};

export function RegionFields({ value: { countryCode, regionCode }, onChange }: RegionFieldsProps): ReactNode {
  const { t } = useLingui();
  const { language } = useStore(useAppRuntime().locale);
  const [openPicker, setOpenPicker] = useState<'country' | 'region' | null>(null);
  const getLabel = (code: string): string => (code === '' ? t`Choose` : getRegionName(code, language));

  function selectCountry(code: string): void {
    const selection = code === countryCode ? { countryCode, regionCode } : getDefaultRegion(code);
    onChange(selection);
    setOpenPicker(selection.regionCode === '' ? 'region' : null);
  }

  function selectRegion(code: string): void {
    onChange({ countryCode, regionCode: code });
    setOpenPicker(null);
  }

  function renderPicker(): ReactNode {
    const closePicker = (): void => setOpenPicker(null);
    if (openPicker === 'country')
      return (
        <AreaPicker
          title={t`Country`}
          areas={listCountries(language)}
          selectedCode={countryCode}
          onSelect={selectCountry}
          onClose={closePicker}
        />
      );
    return (
      <AreaPicker
        title={t`Region`}
        areas={listRegions(countryCode, language)}
        selectedCode={regionCode}
        onSelect={selectRegion}
        onClose={closePicker}
      />
    );
  }

  return (
    <>
      <CardList>
        <ListRow
          icon={Globe}
          title={t`Country`}
          value={getLabel(countryCode)}
          onPress={() => setOpenPicker('country')}
        />
        {getDefaultRegion(countryCode).regionCode !== countryCode && (
          <ListRow
            icon={MapIcon}
            title={t`Region`}
            value={getLabel(regionCode)}
            onPress={() => setOpenPicker('region')}
          />
        )}
      </CardList>
      <LocateRegionButton onChange={onChange} />
      {openPicker !== null && renderPicker()}
    </>
  );
}

function LocateRegionButton({ onChange }: Pick<RegionFieldsProps, 'onChange'>): ReactNode {
  const { t } = useLingui();
  const locateRegion = useLocateMutation((position) => {
    const { countryCode, regionCode } = findNearestCity(position);
    onChange(regionCode === countryCode ? getDefaultRegion(countryCode) : { countryCode, regionCode });
  });

  return (
    <>
      <Button
        variant="tonal"
        isCompact
        icon={LocateFixed}
        label={t`Use my location`}
        isLoading={locateRegion.isPending}
        onPress={locateRegion.mutate}
      />
      {locateRegion.data === 'denied' && (
        <Banner tone="warning" message={t`Location access is off. Choose your region from the list instead.`} />
      )}
      {(locateRegion.data === 'unavailable' || locateRegion.isError) && (
        <Banner tone="warning" message={t`Couldn’t find your location. Choose your region from the list instead.`} />
      )}
      <Text
        variant="caption"
        color="textMuted"
      >{t`Your region decides which regional ranking you are in. Your position isn’t saved.`}</Text>
    </>
  );
}
