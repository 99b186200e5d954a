import { useLingui } from '@lingui/react/macro';
import type { DraftPlayer } from '@table-tennis/client';
import { GuestNameSchema, LIMITS } from '@table-tennis/contract';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import {
  Avatar,
  Banner,
  CardList,
  IconButton,
  IconTile,
  ListRow,
  MessageCard,
  PagedList,
  PickerModal,
  SearchField,
  SkeletonList,
} from '../../ui';
import { PlayerScanner } from '../profiles/PlayerScanner';
import { PlayerRow } from './PlayerRow';
import { usePlayerSearch } from './usePlayerSearch';
import { getPlayerKey, type PlayerOption } from './usePlayerSuggestions';

type PlayerPickerProps = {
  title: string;
  allowsGuests: boolean;
  /** Offered above the suggestions, such as the user themselves. */
  currentUser?: DraftPlayer;
  onSelect: (player: DraftPlayer) => void;
  onClose: () => void;
};

export function PlayerPicker({ title, allowsGuests, currentUser, onSelect, onClose }: PlayerPickerProps): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const { players, isSearching, hasFailed, retry } = usePlayerSearch(searchText);
  const hasSearchText = searchText.trim() !== '';
  const parsedGuestName = v.safeParse(GuestNameSchema, searchText);
  const guestName = allowsGuests && parsedGuestName.success ? parsedGuestName.output : null;
  const maxLength = LIMITS.displayNameMaxLength;

  function renderPlayer({ summary, ...player }: PlayerOption): ReactNode {
    if (summary !== undefined) return <PlayerRow player={summary} onPress={() => onSelect(player)} />;
    const userSubtitle = player.userId === currentUser?.userId ? t`You` : undefined;
    return (
      <ListRow
        leading={<Avatar {...player} />}
        title={player.name}
        subtitle={player.userId === null ? t`Guest` : userSubtitle}
        hasChevron={false}
        onPress={() => onSelect(player)}
      />
    );
  }

  function renderEmptyState(): ReactNode {
    if (isSearching) return <SkeletonList rowCount={3} />;
    if (hasFailed) return null;
    if (hasSearchText)
      return (
        <MessageCard
          icon={Search}
          title={t`No player found`}
          message={t`Check the spelling, or scan the player’s code.`}
        />
      );
    return (
      <MessageCard
        icon={Search}
        title={t`Who are you playing with?`}
        message={
          allowsGuests
            ? t`Type a name to find a player, or to add a guest without an account.`
            : t`Type a name to find a player.`
        }
      />
    );
  }

  // One modal shows both steps: iOS leaves a modal open that unmounts together with a nested one.
  if (isScanning) {
    return (
      <PickerModal title={t`Scan a player code`} onClose={() => setIsScanning(false)}>
        <PlayerScanner onPlayerScanned={(player) => onSelect({ userId: player.userId, name: player.displayName })} />
      </PickerModal>
    );
  }

  const guestOption = guestName !== null && (
    <CardList>
      <ListRow
        leading={<IconTile source={UserPlus} size={40} />}
        title={t`Add “${guestName}” as a guest`}
        subtitle={t`Matches with guests are unrated.`}
        hasChevron={false}
        onPress={() => onSelect({ userId: null, name: guestName })}
      />
    </CardList>
  );
  // Below the options, so that it does not push them under the keyboard.
  const failureBanner = hasFailed && (
    <Banner
      tone="warning"
      message={t`Search is unavailable, so only players saved on this phone are shown.`}
      action={{ label: t`Try again`, onPress: retry }}
    />
  );

  return (
    <PickerModal
      title={title}
      onClose={onClose}
      searchField={
        <SearchField
          label={allowsGuests ? t`Player or guest name` : t`Player name`}
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="words"
          errorMessage={
            hasSearchText && !parsedGuestName.success ? t`Names have up to ${maxLength} characters.` : undefined
          }
          trailing={
            <IconButton
              variant="tonal"
              icon={ScanQrCode}
              label={t`Scan a player code`}
              onPress={() => setIsScanning(true)}
            />
          }
        />
      }
    >
      <PagedList
        items={[
          ...(currentUser === undefined || hasSearchText ? [] : [currentUser]),
          ...players.filter((player) => allowsGuests || player.userId !== null),
        ]}
        getKey={getPlayerKey}
        renderRow={renderPlayer}
        header={guestOption}
        footer={failureBanner}
        emptyState={renderEmptyState()}
      />
    </PickerModal>
  );
}
