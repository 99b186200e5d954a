import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type ConfirmationProps = {
  message: string;
  confirmLabel: string;
  /** Replaces 'Cancel' where that could be mistaken for the action itself. */
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isLoading?: boolean;
  errorMessage?: string;
  /** Further actions, shown first, so that a double tap on one cannot confirm the step that it opens. */
  children?: ReactNode;
};

/** The body of a sheet that asks before a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isLoading,
  errorMessage,
  children,
}: ConfirmationProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Text color="textMuted">{message}</Text>
      {errorMessage !== undefined && <Banner tone="negative" message={errorMessage} />}
      {children}
      <Button variant="destructive" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="outline" label={cancelLabel ?? t`Cancel`} onPress={onClose} />
    </>
  );
}

export function ConfirmationSheet({ title, ...confirmation }: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}
