import { useLingui } from '@lingui/react/macro';
import type { Club } from '@table-tennis/contract';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, ListRow } from '../../ui';
import { ReportSheet } from '../safety/ReportSheet';
import { ConfirmedActionRow } from './ConfirmedActionRow';

export function ClubActions({ club }: { club: Club }): ReactNode {
  const { t } = useLingui();
  const { api, userId } = useUserRuntime();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { id: clubId, name, role, isOnlyAdmin } = club;
  const isAdmin = role === 'admin';

  return (
    <>
      <CardList>
        {isAdmin && <ListRow icon={Pencil} title={t`Edit club`} onPress={() => router.push(`/clubs/${clubId}/edit`)} />}
        {!isAdmin && (
          <ListRow icon={Flag} title={t`Report club`} hasChevron={false} onPress={() => setIsReportOpen(true)} />
        )}
        {(isAdmin || role === 'member') && !isOnlyAdmin && (
          <ConfirmedActionRow
            icon={LogOut}
            isDestructive
            label={t`Leave club`}
            question={t`Leave ${name}?`}
            consequence={t`You keep your matches and your rating. To come back, you need to ask again.`}
            sendRequest={() => api.clubs.removeMember({ clubId, userId })}
          />
        )}
        {isOnlyAdmin && club.memberCount > 1 && (
          <ListRow
            icon={LogOut}
            title={t`Leave club`}
            subtitle={t`A club needs an admin. Make another member an admin first.`}
            onPress={() => router.push(`/clubs/${clubId}/members`)}
          />
        )}
        {isOnlyAdmin && (
          <ConfirmedActionRow
            icon={Trash}
            isDestructive
            label={t`Delete club`}
            question={t`Delete ${name}?`}
            consequence={t`Its tables, screens and member list are removed for good. Everyone keeps their matches and rating.`}
            sendRequest={() => api.clubs.delete({ clubId })}
            onSuccess={() => router.dismissTo('/')}
          />
        )}
      </CardList>
      {isReportOpen && <ReportSheet subject="club" subjectId={clubId} onClose={() => setIsReportOpen(false)} />}
    </>
  );
}
