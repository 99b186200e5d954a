import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime, useUserRuntime } from '../../runtime/contexts';
import { ConfirmationSheet } from '../../ui';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { signOut } = useAppRuntime();
  const unsentMatchCount = useStore(
    useUserRuntime().matchStore.views,
    (views) => [...views.values()].filter((view) => !view.isUploaded).length,
  );
  const message =
    unsentMatchCount === 0
      ? t`You can sign in again at any time.`
      : t`${plural(unsentMatchCount, {
          one: '# match hasn’t been synced yet. It stays on this phone and syncs when you sign in here again.',
          other: '# matches haven’t been synced yet. They stay on this phone and sync when you sign in here again.',
        })}`;
  return (
    <ConfirmationSheet
      title={t`Sign out?`}
      message={message}
      confirmLabel={t`Sign out now`}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
