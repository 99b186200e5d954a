import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Confirmation, showToast } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { refreshVisiblePlayers } from './refreshVisiblePlayers';

type BlockConfirmationProps = { userId: string; displayName: string; onClose: () => void };

/** The body of a sheet. After the block it returns to the tabs, since the open screens are about that player. */
export function BlockConfirmation({ userId, displayName, onClose }: BlockConfirmationProps): ReactNode {
  const { t } = useLingui();
  const user = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const block = useMutation(
    user.queries.blocks.create.mutationOptions({
      onSuccess() {
        onClose();
        if (router.canDismiss()) router.dismissAll();
        showToast({ icon: Ban, title: t`You blocked ${displayName}`, message: t`You can undo this in Settings.` });
        void refreshVisiblePlayers(user);
      },
    }),
  );

  function getBlockErrorMessage(error: unknown): string {
    if (getErrorCode(error) === 'LIMIT_EXCEEDED') return t`Your block list is full. Unblock someone in Settings first.`;
    return getErrorMessage(error);
  }

  return (
    <Confirmation
      message={t`You won’t see each other’s profile or messages, and can’t add each other to a match. They won’t be notified.`}
      confirmLabel={t`Block`}
      isLoading={block.isPending}
      errorMessage={block.isError ? getBlockErrorMessage(block.error) : undefined}
      onConfirm={() => block.mutate({ userId })}
      onClose={onClose}
    />
  );
}
