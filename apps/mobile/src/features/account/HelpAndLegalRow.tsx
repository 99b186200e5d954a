import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';

export function HelpAndLegalRow(): ReactNode {
  const { t } = useLingui();
  return <ListRow icon={Info} title={t`Help and legal`} onPress={() => router.push('/settings/help')} />;
}
