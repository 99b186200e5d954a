import { useLingui } from '@lingui/react/macro';
import type { Conversation } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../../runtime/contexts';
import { CardList, ConfirmationSheet, ListRow } from '../../../ui';
import { useErrorMessage } from '../../common/errorMessages';
import { invalidateChatSummaries } from '../chatCache';

export function LeaveConversationSection({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useLingui();
  const user = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const mutation = useMutation(
    user.queries.chat.leaveConversation.mutationOptions({
      onSuccess() {
        setIsConfirmationOpen(false);
        invalidateChatSummaries(user);
        router.dismissTo('/chats');
      },
    }),
  );

  function openConfirmation(): void {
    mutation.reset();
    setIsConfirmationOpen(true);
  }

  return (
    <>
      <CardList>
        <ListRow icon={LogOut} color="negative" title={t`Leave chat`} onPress={openConfirmation} />
      </CardList>
      {isConfirmationOpen && (
        <ConfirmationSheet
          title={t`Leave this chat?`}
          message={
            conversation.otherMembers.length === 0
              ? t`The chat and its messages will be deleted.`
              : t`You won’t be able to read it any more. The others keep your messages and see that you left.`
          }
          confirmLabel={t({ message: 'Leave', context: 'chat' })}
          isLoading={mutation.isPending}
          errorMessage={mutation.isError ? getErrorMessage(mutation.error) : undefined}
          onConfirm={() => mutation.mutate({ conversationId: conversation.id })}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}
