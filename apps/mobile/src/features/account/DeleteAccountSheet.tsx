import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useAppRuntime, useUserRuntime } from '../../runtime/contexts';
import { ConfirmationSheet, showToast } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { signOut } = useAppRuntime();
  const { queries, storage } = useUserRuntime();
  const getErrorMessage = useErrorMessage();

  function removeAccountFromPhone(): void {
    signOut();
    // A sign-out keeps unsent matches, drafts and paired devices for the next sign-in.
    for (const key of storage.getAllKeys()) storage.removeItem(key);
    showToast({ tone: 'positive', icon: Check, title: t`Your account has been deleted.` });
  }

  const deleteAccount = useMutation(queries.account.delete.mutationOptions({ onSuccess: removeAccountFromPhone }));
  return (
    <ConfirmationSheet
      title={t`Delete your account?`}
      message={t`Your rating and your history can’t be brought back, not even by us.`}
      confirmLabel={t`Delete for good`}
      isLoading={deleteAccount.isPending}
      errorMessage={deleteAccount.isError ? getErrorMessage(deleteAccount.error) : undefined}
      onConfirm={() => deleteAccount.mutate(undefined)}
      onClose={onClose}
    />
  );
}
