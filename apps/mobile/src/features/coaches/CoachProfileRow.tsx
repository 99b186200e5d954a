import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { Badge, ListRow } from '../../ui';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';

export function CoachProfileRow(): ReactNode {
  const { t } = useLingui();
  const { data: user } = useCurrentUserQuery();
  return (
    <ListRow
      icon={GraduationCap}
      title={t`Coach profile`}
      trailing={user !== undefined && user.tier !== 'pro' && <Badge tone="primary" label="Pro" />}
      onPress={() => router.push('/settings/coach')}
    />
  );
}
