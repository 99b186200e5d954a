import { useLingui } from '@lingui/react/macro';
import type { Conversation } from '@table-tennis/contract';
import { sizes } from '@table-tennis/theme';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Banner, Screen, useBottomInset } from '../../../ui';
import { MessageList } from '../messages/MessageList';
import { MessagesSkeleton } from '../messages/MessagesSkeleton';
import type { TimelineItem } from '../messages/timeline';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ConversationLoader } from './ConversationLoader';

export function ConversationScreen(): ReactNode {
  return (
    <ConversationLoader skeleton={<MessagesSkeleton />}>
      {(conversation) => <ConversationView key={conversation.id} conversation={conversation} />}
    </ConversationLoader>
  );
}

function ConversationView({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useLingui();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList<TimelineItem>>(null);
  return (
    <Screen header={<ConversationHeader conversation={conversation} />}>
      {/* The open keyboard covers the bottom safe area. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.body}>
        <MessageList listRef={listRef} conversation={conversation} />
        <View style={[styles.footer, { paddingBottom: bottomInset + 8 }]}>
          {conversation.otherMembers.length === 0 ? (
            <Banner tone="neutral" message={t`Nobody else is left in this chat.`} />
          ) : (
            <Composer conversationId={conversation.id} onSend={() => listRef.current?.scrollToOffset({ offset: 0 })} />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { paddingHorizontal: sizes.screenMargin, paddingTop: 8 },
});
