import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAppRuntime } from '../../runtime/contexts';
import { TabHeader, TextButton } from '../../ui';
import { getDefaultRegion } from '../geography/regions';
import { SignedInScope } from '../shell/SignedInScope';
import { ProfileFormScreen } from './ProfileFormScreen';

export function OnboardingScreen(): ReactNode {
  const { t } = useLingui();
  const { adapters, signOut } = useAppRuntime();
  return (
    <SignedInScope>
      <ProfileFormScreen
        header={
          <TabHeader
            overline={t`Welcome`}
            title={t`Your profile`}
            trailing={<TextButton label={t`Sign out`} onPress={signOut} />}
          />
        }
        initialValues={{
          displayName: '',
          level: 'casual',
          ...getDefaultRegion(adapters.getDeviceLocale().countryCode),
        }}
        submitLabel={t`Start playing`}
        isEditing={false}
      />
    </SignedInScope>
  );
}
