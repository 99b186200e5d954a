import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../../runtime/contexts';
import { Button, IconButton, MessageCard, PagedList, Screen, TabHeader, TextButton } from '../../../ui';
import { QueryPlaceholder } from '../../common/QueryPlaceholder';
import { useOutbox } from '../useOutbox';
import { ConversationRow } from './ConversationRow';
import { UnlistedMessagesCard } from './UnlistedMessagesCard';

function openNewChat(): void {
  router.push('/chats/new');
}

export function ChatsScreen(): ReactNode {
  const { t } = useLingui();
  const outbox = useOutbox();
  const query = useInfiniteQuery(
    useUserRuntime().queries.chat.listConversations.infiniteOptions({
      input: (cursor: string | null) => ({ cursor: cursor ?? undefined }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      meta: { persistence: 'always' },
    }),
  );
  const conversations = query.data?.pages.flatMap((page) => page.conversations) ?? [];

  const emptyState = (
    <MessageCard title={t`No chats yet`} message={t`Find an opponent, agree on a time and start the match from here.`}>
      <Button isCompact icon={Compass} label={t`Find players nearby`} onPress={() => router.navigate('/discover')} />
      <TextButton label={t`Message someone you know`} onPress={openNewChat} />
    </MessageCard>
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t`Chats`}
          trailing={<IconButton variant="tonal" label={t`New chat`} icon={SquarePen} onPress={openNewChat} />}
        />
      }
    >
      <UnlistedMessagesCard listedConversations={conversations} />
      <PagedList
        items={conversations}
        getKey={(conversation) => conversation.id}
        renderRow={(conversation) => <ConversationRow conversation={conversation} />}
        emptyState={
          query.data === undefined ? (
            <QueryPlaceholder query={query} errorTitle={t`Couldn’t load your chats`} />
          ) : (
            emptyState
          )
        }
        paging={query}
        onRefresh={() => Promise.all([outbox.sendPendingMessages(), query.refetch()])}
      />
    </Screen>
  );
}
