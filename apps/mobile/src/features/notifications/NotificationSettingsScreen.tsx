import { useLingui } from '@lingui/react/macro';
import { NOTIFICATION_KINDS, type NotificationKind } from '@table-tennis/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useAdapters, useUserRuntime } from '../../runtime/contexts';
import {
  Button,
  CardList,
  LabeledGroup,
  MessageCard,
  ScreenHeader,
  ScrollScreen,
  SkeletonList,
  SwitchRow,
} from '../../ui';
import { useErrorToast } from '../common/errorMessages';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { KIND_DETAILS } from './notificationKinds';
import { usePushPermission } from './usePushPermission';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const query = useQuery(queries.notifications.getSettings.queryOptions());
  const mutedKinds = query.data?.mutedKinds;

  return (
    <ScrollScreen header={<ScreenHeader title={t`Notifications`} />} onRefresh={query.refetch}>
      <PermissionCard />
      <LabeledGroup label={t`Notify me about`}>
        {mutedKinds === undefined ? (
          <QueryPlaceholder
            query={query}
            errorTitle={t`Couldn’t load your settings`}
            skeleton={<SkeletonList rowCount={NOTIFICATION_KINDS.length} />}
          />
        ) : (
          <CardList>
            {NOTIFICATION_KINDS.map((kind) => (
              <KindSwitch key={kind} kind={kind} isMuted={mutedKinds.includes(kind)} />
            ))}
          </CardList>
        )}
      </LabeledGroup>
    </ScrollScreen>
  );
}

function PermissionCard(): ReactNode {
  const { t } = useLingui();
  const { externalLinks } = useAdapters();
  const { permission, requestPermission } = usePushPermission();

  if (permission === 'undecided') {
    return (
      <MessageCard
        icon={BellRing}
        title={t`Don’t miss a challenge`}
        message={t`Hear about messages and results while the app is closed.`}
      >
        <Button isCompact label={t`Allow notifications`} onPress={requestPermission} />
      </MessageCard>
    );
  }
  if (permission !== 'denied') return null;
  return (
    <MessageCard
      icon={BellOff}
      iconColor="warning"
      title={t`Notifications are off`}
      message={t`Your phone blocks them, so you only see them while the app is open.`}
    >
      <Button isCompact label={t`Open settings`} onPress={externalLinks.openSystemSettings} />
    </MessageCard>
  );
}

/** Shows the new value while it is being saved, and the old one again if that fails. */
function KindSwitch({ kind, isMuted }: { kind: NotificationKind; isMuted: boolean }): ReactNode {
  const { t } = useLingui();
  const { queries, queryClient } = useUserRuntime();
  const showErrorToast = useErrorToast();
  const saveSetting = useMutation(
    queries.notifications.saveSetting.mutationOptions({
      // Mutations of one scope run in order, so the last response holds every change.
      scope: { id: 'notificationSettings' },
      onSuccess: (settings) => queryClient.setQueryData(queries.notifications.getSettings.queryKey(), settings),
      onError: showErrorToast,
    }),
  );
  const { name, description, icon } = KIND_DETAILS[kind];
  return (
    <SwitchRow
      icon={icon}
      title={t(name)}
      subtitle={t(description)}
      isOn={!(saveSetting.isPending ? saveSetting.variables.isMuted : isMuted)}
      onChange={(isOn) => saveSetting.mutate({ kind, isMuted: !isOn })}
    />
  );
}
