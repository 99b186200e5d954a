import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';

export function LocationSharingRow(): ReactNode {
  const { t } = useLingui();
  const { data: user } = useCurrentUserQuery();
  return (
    <ListRow
      icon={MapPin}
      title={t`Show me to nearby players`}
      value={user && (user.shareLocation ? t`On` : t`Off`)}
      onPress={() => router.push('/settings/location')}
    />
  );
}
