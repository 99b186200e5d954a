import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { CardList, ListRow, MessageCard, PagedList, PickerModal, SearchField } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import type { City } from '../geography/cities';
import { CityResults } from '../geography/CityPicker';
import { convertCityToOrigin, useSearchOrigin, type SearchOrigin } from '../map/useSearchOrigin';
import { useDebouncedSearchText, useServerVenuesQuery } from './venueQueries';
import { VenueRow } from './VenueRow';
import { sortByDistance } from './venueSearch';
import { VenueSearchField } from './VenueSearchField';
import { useVenueName } from './venueTexts';

type VenuePickerProps = { onSelect: (venue: { id: string; name: string }) => void; onClose: () => void };

/** Picks a club or venue that the server knows. Without a search origin it asks for a city first. */
export function VenuePicker({ onSelect, onClose }: VenuePickerProps): ReactNode {
  const { t } = useLingui();
  const getVenueName = useVenueName();
  const { origin: defaultOrigin } = useSearchOrigin();
  const [cityOrigin, setCityOrigin] = useState<SearchOrigin | null>(null);
  const [isChangingCity, setIsChangingCity] = useState(false);
  const [cityText, setCityText] = useState('');
  const [venueText, setVenueText] = useState('');
  const origin = cityOrigin ?? defaultOrigin;
  const query = useServerVenuesQuery(origin?.position ?? null, useDebouncedSearchText(venueText));

  function selectCity(city: City): void {
    setCityOrigin(convertCityToOrigin(city));
    setIsChangingCity(false);
    setCityText('');
  }

  if (origin === null || isChangingCity) {
    return (
      <PickerModal
        title={t`Choose a city`}
        onClose={isChangingCity ? () => setIsChangingCity(false) : onClose}
        searchField={<SearchField label={t`Search for a city`} value={cityText} onChangeText={setCityText} />}
      >
        <CityResults searchText={cityText} onSelect={selectCity} />
      </PickerModal>
    );
  }

  return (
    <PickerModal
      title={t`Choose a venue`}
      onClose={onClose}
      searchField={<VenueSearchField value={venueText} onChangeText={setVenueText} />}
    >
      <PagedList
        items={origin === undefined ? [] : sortByDistance(query.data?.venues ?? [], origin.position)}
        getKey={(venue) => venue.id}
        renderRow={(venue) => (
          <VenueRow venue={venue} onPress={() => onSelect({ id: venue.id, name: getVenueName(venue) })} />
        )}
        header={
          <CardList>
            <ListRow
              icon={MapPin}
              title={origin?.cityName ?? t`Near you`}
              value={t`Change`}
              onPress={() => setIsChangingCity(true)}
            />
          </CardList>
        }
        emptyState={
          query.data === undefined ? (
            <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the venues`} />
          ) : (
            <MessageCard icon={Search} title={t`No venue found`} message={t`Try another name or another city.`} />
          )
        }
      />
    </PickerModal>
  );
}
