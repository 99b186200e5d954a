import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { sizes } from '@table-tennis/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner } from '../../ui';
import { useIsOffline } from '../common/useIsOffline';
import { SignOutSheet } from '../settings/SignOutSheet';

export function ConnectionBanner(): ReactNode {
  const isUnauthorized = useStore(useUserRuntime().serverStatus, (status) => status.isUnauthorized);
  const isOffline = useIsOffline();
  if (!isUnauthorized && !isOffline) return null;
  return (
    <View style={{ paddingHorizontal: sizes.screenMargin, paddingBottom: 8 }}>
      {isUnauthorized ? <SessionEndedBanner /> : <OfflineBanner />}
    </View>
  );
}

function OfflineBanner(): ReactNode {
  const { t } = useLingui();
  const pointCount = useStore(useUserRuntime().matchStore.views, (views) => {
    let count = 0;
    for (const view of views.values()) count += view.unsentPointCount;
    return count;
  });
  const detail = pointCount === 0 ? undefined : t`${plural(pointCount, { one: '# point', other: '# points' })}`;
  return <Banner tone="warning" icon={CloudOff} message={t`Offline – will sync`} detail={detail} />;
}

/** A banner and not a dialog, so that a match in progress is not interrupted. */
function SessionEndedBanner(): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tone="negative"
        icon={LogOut}
        message={t`Your session has ended. Sign out and sign in again.`}
        action={{ label: t`Sign out`, onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
