import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';

export function NotificationSettingsRow(): ReactNode {
  const { t } = useLingui();
  return <ListRow icon={Bell} title={t`Notifications`} onPress={() => router.push('/settings/notifications')} />;
}
