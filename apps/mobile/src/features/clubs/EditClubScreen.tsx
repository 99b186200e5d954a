import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { navigateBack } from '../../ui';
import { ClubFormScreen } from './ClubFormScreen';
import { ClubLoader } from './ClubLoader';

export function EditClubScreen(): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  return (
    <ClubLoader requiresAdmin>
      {({ id: clubId, name, city, language, regionCode, latitude, longitude }) => (
        <ClubFormScreen
          title={t`Edit club`}
          submitLabel={t`Save`}
          initialValues={{ name, city, language, location: { regionCode, latitude, longitude } }}
          saveClub={(fields) => api.clubs.update({ ...fields, clubId })}
          onSaved={navigateBack}
        />
      )}
    </ClubLoader>
  );
}
