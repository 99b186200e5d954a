import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import type { MessageKey, ProposalAnswer } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../../runtime/contexts';
import { Button, ButtonRow, ConfirmationSheet, FieldError } from '../../../ui';
import { useErrorMessage } from '../../common/errorMessages';
import { cacheMessage, invalidateChatSummaries, refetchMessages } from '../chatCache';

/** Accept and Decline, or else the button that calls the match off. An answer needs a connection. */
export function ProposalActions({ messageKey, canAccept }: { messageKey: MessageKey; canAccept: boolean }): ReactNode {
  const { t } = useLingui();
  const user = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const mutation = useMutation(
    user.queries.chat.answerProposal.mutationOptions({
      onSuccess: (message) => cacheMessage(user, message),
      onSettled() {
        invalidateChatSummaries(user);
        void refetchMessages(user, messageKey.conversationId);
      },
    }),
  );
  const sendAnswer = (answer: ProposalAnswer): void => mutation.mutate({ ...messageKey, answer });
  const pendingAnswer = mutation.isPending ? mutation.variables.answer : null;

  function getAnswerErrorMessage(): string | undefined {
    if (!mutation.isError) return undefined;
    const code = getErrorCode(mutation.error);
    if (code === 'PROPOSAL_EXPIRED') return t`The proposed time has passed.`;
    if (code === 'PROPOSAL_ANSWERED') return t`Someone else answered first.`;
    return getErrorMessage(mutation.error);
  }

  function openConfirmation(): void {
    mutation.reset();
    setIsConfirmationOpen(true);
  }

  if (canAccept) {
    return (
      <>
        <ButtonRow>
          <Button
            variant="outline"
            isCompact
            label={t`Decline`}
            isLoading={pendingAnswer === 'declined'}
            isDisabled={pendingAnswer === 'accepted'}
            onPress={() => sendAnswer('declined')}
          />
          <Button
            isCompact
            label={t`Accept`}
            isLoading={pendingAnswer === 'accepted'}
            isDisabled={pendingAnswer === 'declined'}
            onPress={() => sendAnswer('accepted')}
          />
        </ButtonRow>
        <FieldError message={getAnswerErrorMessage()} />
      </>
    );
  }
  return (
    <>
      <Button variant="outline" isCompact label={t`Call off`} onPress={openConfirmation} />
      {isConfirmationOpen && (
        <ConfirmationSheet
          title={t`Call off this match?`}
          message={t`Everyone in the chat will be told.`}
          confirmLabel={t`Call it off`}
          cancelLabel={t({ message: 'Keep it', context: 'proposed match' })}
          isLoading={mutation.isPending}
          errorMessage={getAnswerErrorMessage()}
          onConfirm={() => sendAnswer('cancelled')}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}
