import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';

export function DeleteAccountRow(): ReactNode {
  const { t } = useLingui();
  return (
    <ListRow
      icon={Trash}
      color="negative"
      title={t`Delete account`}
      onPress={() => router.push('/settings/delete-account')}
    />
  );
}
