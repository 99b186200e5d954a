import { useLingui } from '@lingui/react/macro';
import type { BlockedPlayer } from '@table-tennis/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Avatar, Banner, Button, ListRow, MessageCard, PagedList, Screen, ScreenHeader, Sheet, Text } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { useFormat } from '../common/useFormat';
import { refreshVisiblePlayers } from './refreshVisiblePlayers';

export function BlockedPlayersScreen(): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormat();
  const query = useQuery(useUserRuntime().queries.blocks.list.queryOptions());
  const [selectedPlayer, setSelectedPlayer] = useState<BlockedPlayer | null>(null);
  const players = query.data?.players ?? [];

  function renderPlayer(player: BlockedPlayer): ReactNode {
    const date = formatDate(player.blockedAt, { day: 'numeric', month: 'short', year: 'numeric' });
    return (
      <ListRow
        leading={<Avatar userId={player.userId} name={player.displayName} />}
        title={player.displayName}
        subtitle={t`Blocked on ${date}`}
        onPress={() => setSelectedPlayer(player)}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t`Blocked players`} />}>
      <PagedList
        items={players}
        getKey={(player) => player.userId}
        renderRow={renderPlayer}
        header={
          players.length > 0 && (
            <Text color="textMuted">{t`You and these players can’t see or contact each other. Tap a name to unblock.`}</Text>
          )
        }
        emptyState={
          query.data === undefined ? (
            <QueryPlaceholder query={query} errorTitle={t`Couldn’t load your blocked players`} />
          ) : (
            <MessageCard
              icon={ShieldCheck}
              title={t`Nobody is blocked`}
              message={t`If someone bothers you, block them from their profile or your chat with them.`}
            />
          )
        }
        onRefresh={query.refetch}
      />
      {selectedPlayer !== null && <UnblockSheet player={selectedPlayer} onClose={() => setSelectedPlayer(null)} />}
    </Screen>
  );
}

function UnblockSheet({ player, onClose }: { player: BlockedPlayer; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const user = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const { userId, displayName } = player;
  const unblock = useMutation(
    user.queries.blocks.delete.mutationOptions({ onSuccess: () => refreshVisiblePlayers(user).then(onClose) }),
  );
  return (
    <Sheet title={t`Unblock ${displayName}?`} onClose={onClose}>
      <Text color="textMuted">{t`You’ll be able to find and message each other again.`}</Text>
      {unblock.isError && <Banner tone="negative" message={getErrorMessage(unblock.error)} />}
      <Button label={t`Unblock`} isLoading={unblock.isPending} onPress={() => unblock.mutate({ userId })} />
    </Sheet>
  );
}
