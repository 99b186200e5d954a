import { useLingui } from '@lingui/react/macro';
import type { Club } from '@table-tennis/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, LabeledGroup } from '../../ui';
import { ConfirmedActionRow } from './ConfirmedActionRow';

/** One anonymous row for each hidden member, who could otherwise avoid removal by blocking the admins. */
export function HiddenMembers({ club: { id: clubId, hiddenMemberIds } }: { club: Club }): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  return (
    <LabeledGroup label={t`Hidden by a block or a suspension`}>
      <CardList>
        {hiddenMemberIds.map((userId) => (
          <ConfirmedActionRow
            key={userId}
            icon={UserMinus}
            isDestructive
            label={t`Remove hidden member`}
            question={t`Remove this member?`}
            consequence={t`They keep their matches and rating, and can ask to join again.`}
            sendRequest={() => api.clubs.removeMember({ clubId, userId })}
          />
        ))}
      </CardList>
    </LabeledGroup>
  );
}
