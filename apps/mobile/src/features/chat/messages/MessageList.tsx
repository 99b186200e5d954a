import { useLingui } from '@lingui/react/macro';
import type { Conversation } from '@table-tennis/contract';
import { sizes } from '@table-tennis/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode, type RefObject } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useUserRuntime } from '../../../runtime/contexts';
import { Divider, IconButton, TextButton, useColors } from '../../../ui';
import { QueryPlaceholder } from '../../common/QueryPlaceholder';
import { MessageSafetySheet } from '../../safety/MessageSafetySheet';
import { useOutboxEntries } from '../useOutbox';
import { EmptyConversation } from './EmptyConversation';
import { MessageRow } from './MessageRow';
import { MessagesSkeleton } from './MessagesSkeleton';
import { buildTimeline, type TimelineItem } from './timeline';
import { useMessages } from './useMessages';

/** Within this distance of the latest message, the list follows new messages. */
const FOLLOW_DISTANCE = 160;

type MessageListProps = { conversation: Conversation; listRef: RefObject<FlatList<TimelineItem> | null> };

export function MessageList({ conversation, listRef }: MessageListProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { messages, query } = useMessages(conversation.id);
  const timeline = buildTimeline(messages, useOutboxEntries(conversation.id), useUserRuntime().userId);
  const [selectedItem, setSelectedItem] = useState<TimelineItem | null>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const placeholder = query.data === undefined && (
    <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the messages`} skeleton={<MessagesSkeleton />} />
  );
  if (timeline.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        {placeholder || <EmptyConversation conversation={conversation} />}
      </ScrollView>
    );
  }

  const olderMessagesControl = query.isFetching ? (
    <ActivityIndicator aria-label={t`Loading`} color={colors.textMuted} style={styles.spinner} />
  ) : (
    <TextButton label={t`Load earlier messages`} onPress={loadOlderMessages} />
  );

  return (
    <View style={styles.container}>
      <Divider />
      <FlatList
        ref={listRef}
        inverted
        data={[...timeline].reverse()}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <MessageRow item={item} conversation={conversation} onSelect={setSelectedItem} />}
        ListFooterComponent={<View>{query.hasNextPage ? olderMessagesControl : placeholder}</View>}
        initialNumToRender={20}
        // The event repeats whenever the footer's height changes, so after a failure only the button retries.
        onEndReached={query.isFetchNextPageError ? undefined : loadOlderMessages}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <Divider />
      {isScrolledBack && (
        <IconButton
          variant="outline"
          label={t`Go to the latest message`}
          icon={ChevronDown}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.latestButton}
        />
      )}
      {selectedItem !== null && <MessageSafetySheet message={selectedItem} onClose={() => setSelectedItem(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: sizes.screenMargin, paddingVertical: 8 },
  emptyContent: { flexGrow: 1, justifyContent: 'center', padding: sizes.screenMargin },
  spinner: { height: sizes.touchTarget },
  latestButton: { position: 'absolute', right: sizes.screenMargin, bottom: 8 },
});
