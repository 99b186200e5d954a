import { useLingui } from '@lingui/react/macro';
import { ProfileFieldsSchema } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { ScreenHeader, ScrollScreen } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useCurrentUserQuery } from './useCurrentUserQuery';

export function EditProfileScreen(): ReactNode {
  const { t } = useLingui();
  const userQuery = useCurrentUserQuery();
  const profile = v.safeParse(ProfileFieldsSchema, userQuery.data);
  const header = <ScreenHeader title={t`Your profile`} />;

  if (profile.success)
    return <ProfileFormScreen header={header} initialValues={profile.output} submitLabel={t`Save`} isEditing />;
  return (
    <ScrollScreen header={header}>
      <QueryPlaceholder query={userQuery} errorTitle={t`Couldn’t load your profile`} />
    </ScrollScreen>
  );
}
