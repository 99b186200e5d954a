import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ConversationLoader } from '../conversation/ConversationLoader';
import { MemberSelectionScreen } from './MemberSelectionScreen';

export function AddPlayersScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ConversationLoader>
      {({ otherMembers }) => (
        <MemberSelectionScreen
          title={t`Add players`}
          submitLabel={t`Start group chat`}
          fixedMembers={otherMembers.map(({ userId, displayName }) => ({ userId, name: displayName }))}
        />
      )}
    </ConversationLoader>
  );
}
