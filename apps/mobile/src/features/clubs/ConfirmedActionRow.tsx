import { useState, type ReactNode } from 'react';
import { ConfirmationSheet, ListRow, type IconSource } from '../../ui';
import { useClubErrorMessage } from './clubErrors';
import { useClubMutation } from './clubQueries';

type ConfirmedActionRowProps = {
  icon: IconSource;
  /** The text of the row and of the confirming button. */
  label: string;
  question: string;
  consequence: string;
  isDestructive?: boolean;
  sendRequest: () => Promise<unknown>;
  onSuccess?: () => void;
};

/** A list row that changes the club after asking. */
export function ConfirmedActionRow({
  icon,
  label,
  question,
  consequence,
  isDestructive = false,
  sendRequest,
  onSuccess,
}: ConfirmedActionRowProps): ReactNode {
  const getErrorMessage = useClubErrorMessage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const request = useClubMutation({
    mutationFn: sendRequest,
    onSuccess() {
      setIsSheetOpen(false);
      onSuccess?.();
    },
  });

  function openSheet(): void {
    request.reset();
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        color={isDestructive ? 'negative' : undefined}
        hasChevron={false}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={question}
          message={consequence}
          confirmLabel={label}
          isLoading={request.isPending}
          errorMessage={request.isError ? getErrorMessage(request.error) : undefined}
          onConfirm={request.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
