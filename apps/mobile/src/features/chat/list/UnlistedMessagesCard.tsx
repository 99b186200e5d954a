import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Conversation } from '@table-tennis/contract';
import { sizes } from '@table-tennis/theme';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CardList, ListRow } from '../../../ui';
import { getConversationHref } from '../links';
import { useOutbox } from '../useOutbox';

/** Leads to unsent messages whose conversation is not in the list, because it is new or no longer available. */
export function UnlistedMessagesCard({ listedConversations }: { listedConversations: Conversation[] }): ReactNode {
  const { t } = useLingui();
  const entries = useStore(useOutbox().entries).filter(
    (entry) => !listedConversations.some(({ id }) => id === entry.conversationId),
  );
  const [oldestEntry] = entries;
  if (oldestEntry === undefined) return null;

  const messageCount = entries.length;
  return (
    <View style={{ paddingHorizontal: sizes.screenMargin, paddingTop: 4, paddingBottom: 8 }}>
      <CardList>
        <ListRow
          icon={CircleAlert}
          color="warning"
          title={t`${plural(messageCount, { one: '# unsent message', other: '# unsent messages' })}`}
          onPress={() => router.push(getConversationHref(oldestEntry.conversationId))}
        />
      </CardList>
    </View>
  );
}
