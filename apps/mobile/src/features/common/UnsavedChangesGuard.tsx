import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ConfirmationSheet, navigateBack } from '../../ui';

type UnsavedChangesGuardProps = {
  hasChanges: boolean;
  isSaved: boolean;
  /** Leaves the form once `isSaved` is true. By default it goes back. */
  onSaved?: () => void;
};

/** Asks before the back button or gesture discards what was typed into a form. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved,
  onSaved = navigateBack,
}: UnsavedChangesGuardProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  // The navigation waits for this render, in which the guard is off.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  if (blockedAction === null) return null;
  return (
    <ConfirmationSheet
      title={t`Discard your changes?`}
      message={t`What you entered here hasn’t been saved.`}
      confirmLabel={t`Discard`}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
