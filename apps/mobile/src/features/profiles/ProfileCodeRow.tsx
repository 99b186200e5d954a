import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';

export function ProfileCodeRow(): ReactNode {
  const { t } = useLingui();
  return <ListRow icon={QrCode} title={t`My player code`} onPress={() => router.push('/settings/code')} />;
}
