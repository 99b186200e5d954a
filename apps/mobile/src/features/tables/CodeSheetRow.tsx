import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Button, IconTile, ListRow, Sheet, Text } from '../../ui';
import { useClubErrorMessage } from '../clubs/clubErrors';

export function CodeSheetRow({ clubId }: { clubId: string }): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile source={Printer} />}
        title={t`Print QR codes`}
        subtitle={t`For tables without a screen`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PrintSheet clubId={clubId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function PrintSheet({ clubId, onClose }: { clubId: string; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { api, adapters } = useUserRuntime();
  const getErrorMessage = useClubErrorMessage();
  const createUrl = async (): Promise<string> => (await api.tables.createCodeSheetLink({ clubId })).url;
  const opening = useMutation({ mutationFn: async () => adapters.externalLinks.openUrl(await createUrl()) });
  const sharing = useMutation({ mutationFn: async () => adapters.sharing.shareText(await createUrl()) });
  const error = opening.error ?? sharing.error;

  return (
    <Sheet title={t`Print QR codes`} onClose={onClose}>
      <Text color="textMuted">
        {t`A page with one card for each table. Print it from your browser, or send the link to a computer. The link works for an hour.`}
      </Text>
      {error !== null && <Banner tone="negative" message={getErrorMessage(error)} />}
      <Button icon={ExternalLink} label={t`Open the page`} isLoading={opening.isPending} onPress={opening.mutate} />
      <Button
        variant="outline"
        icon={Share}
        label={t`Send the link`}
        isLoading={sharing.isPending}
        onPress={sharing.mutate}
      />
    </Sheet>
  );
}
