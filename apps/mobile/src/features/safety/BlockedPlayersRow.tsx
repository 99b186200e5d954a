import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';

export function BlockedPlayersRow(): ReactNode {
  const { t } = useLingui();
  return <ListRow icon={Ban} title={t`Blocked players`} onPress={() => router.push('/settings/blocked')} />;
}
