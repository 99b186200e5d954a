import { useLingui } from '@lingui/react/macro';
import { useMutation, useQuery } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState, type ReactNode } from 'react';
import type { Position } from '../../adapters/location';
import { useUserRuntime } from '../../runtime/contexts';
import {
  Banner,
  Button,
  ButtonRow,
  CardList,
  LabeledGroup,
  ListRow,
  ScreenHeader,
  ScrollScreen,
  SwitchRow,
} from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { findNearestCity } from '../geography/cities';
import { CityPicker } from '../geography/CityPicker';
import { LocateFailureBanner } from '../map/LocateFailureBanner';
import { encodeGeohash } from '../map/positions';
import { useLocateMutation } from '../map/useLocateMutation';

export function LocationSharingScreen(): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const query = useQuery(queries.discover.getSharedLocation.queryOptions({ staleTime: 0 }));

  return (
    <ScrollScreen header={<ScreenHeader title={t`Location sharing`} />} onRefresh={query.refetch}>
      {query.data === undefined ? (
        <QueryPlaceholder query={query} errorTitle={t`Couldn’t load this setting`} />
      ) : (
        <SharingControls cellCenter={query.data.cellCenter} />
      )}
      <LabeledGroup label={t`How it works`}>
        <CardList>
          <ListRow
            icon={ShieldCheck}
            title={t`Only your area is saved`}
            subtitle={t`It is about 5 km across, and changes only when you update it here.`}
          />
          <ListRow
            icon={Ruler}
            title={t`Others see a rough distance`}
            subtitle={t`For example “Within 5 km”. They may work out your area, but never where in it you are.`}
          />
          <ListRow
            icon={EyeOff}
            title={t`Off means deleted`}
            subtitle={t`Turning this off deletes your area at once.`}
          />
        </CardList>
      </LabeledGroup>
    </ScrollScreen>
  );
}

function SharingControls({ cellCenter }: { cellCenter: Position | null }): ReactNode {
  const { t } = useLingui();
  const { api, queries, queryClient } = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const cityName = useMemo(() => (cellCenter === null ? null : findNearestCity(cellCenter).name), [cellCenter]);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);
  const saveArea = useMutation({
    mutationFn: (position: Position | null) =>
      position === null
        ? api.discover.deleteSharedLocation()
        : api.discover.shareLocation({ geohash: encodeGeohash(position) }),
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queries.discover.getSharedLocation.key() }),
        queryClient.invalidateQueries({ queryKey: queries.me.key() }),
      ]),
  });
  const locate = useLocateMutation(saveArea.mutate);
  const isSharing = cellCenter !== null;
  const hasLocateFailed = locate.isError || (locate.isSuccess && locate.data !== 'found');

  return (
    <>
      <CardList>
        <SwitchRow
          title={t`Show me to nearby players`}
          subtitle={cityName === null ? t`Players nearby can’t find you.` : t`Your area: near ${cityName}`}
          isOn={isSharing}
          isDisabled={locate.isPending || saveArea.isPending}
          onChange={(isOn) => (isOn ? locate.mutate() : saveArea.mutate(null))}
        />
      </CardList>
      {saveArea.isError && <Banner tone="negative" message={getErrorMessage(saveArea.error)} />}
      <LocateFailureBanner locate={locate} />
      {(isSharing || hasLocateFailed) && (
        <ButtonRow>
          {isSharing && (
            <Button
              variant="tonal"
              isCompact
              icon={LocateFixed}
              label={t`Update my area`}
              isLoading={locate.isPending || saveArea.isPending}
              onPress={locate.mutate}
            />
          )}
          <Button
            variant="outline"
            isCompact
            icon={Search}
            label={t`Choose a city`}
            onPress={() => setIsCityPickerOpen(true)}
          />
        </ButtonRow>
      )}
      {isCityPickerOpen && (
        <CityPicker
          onClose={() => setIsCityPickerOpen(false)}
          onSelect={(city) => {
            setIsCityPickerOpen(false);
            locate.reset();
            saveArea.mutate(city);
          }}
        />
      )}
    </>
  );
}
