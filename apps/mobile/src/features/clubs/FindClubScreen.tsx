import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { LIMITS, SearchTextSchema, type ClubSummary } from '@table-tennis/contract';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import * as v from 'valibot';
import {
  Button,
  CardList,
  IconTile,
  LabeledGroup,
  ListRow,
  MessageCard,
  ScreenHeader,
  ScrollScreen,
  SearchField,
} from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { joinDetails } from '../common/useFormat';
import { useClubSearchQuery } from './useClubSearchQuery';

const SEARCH_DEBOUNCE_MS = 200;

export function FindClubScreen(): ReactNode {
  const { t } = useLingui();
  const [typedText, setTypedText] = useState('');
  const [debouncedText] = useDebounce(typedText, SEARCH_DEBOUNCE_MS);
  const searchText = v.safeParse(SearchTextSchema, debouncedText);
  return (
    <ScrollScreen
      header={<ScreenHeader title={t`Find a club`} />}
      footer={
        <Button variant="outline" icon={Plus} label={t`Create a club`} onPress={() => router.push('/clubs/new')} />
      }
    >
      <SearchField
        label={t`Club name or city`}
        maxLength={LIMITS.searchTextMaxLength}
        value={typedText}
        onChangeText={setTypedText}
      />
      <ClubResults searchText={searchText.success ? searchText.output : undefined} />
    </ScrollScreen>
  );
}

function ClubResults({ searchText }: { searchText: string | undefined }): ReactNode {
  const { t } = useLingui();
  const query = useClubSearchQuery(searchText);
  if (query.data === undefined) return <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the clubs`} />;

  const { clubs } = query.data;
  if (clubs.length > 0) {
    return (
      <LabeledGroup label={searchText === undefined ? t`In your region` : t`Matching clubs`}>
        <CardList>
          {clubs.map((club) => (
            <ClubRow key={club.id} club={club} />
          ))}
        </CardList>
      </LabeledGroup>
    );
  }
  if (searchText === undefined) {
    return (
      <MessageCard
        title={t`No clubs in your region yet`}
        message={t`Search by name or city, or be the first to create one.`}
      />
    );
  }
  return (
    <MessageCard
      icon={Search}
      title={t`No club found`}
      message={t`Try another spelling, or create the club yourself.`}
    />
  );
}

function ClubRow({ club: { id, name, city, memberCount } }: { club: ClubSummary }): ReactNode {
  const { t } = useLingui();
  return (
    <ListRow
      leading={<IconTile source={Shield} />}
      title={name}
      subtitle={joinDetails([city, t`${plural(memberCount, { one: '# member', other: '# members' })}`])}
      onPress={() => router.push(`/clubs/${id}`)}
    />
  );
}
