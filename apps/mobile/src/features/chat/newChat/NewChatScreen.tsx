import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { ProposalParams } from '../links';
import { MemberSelectionScreen } from './MemberSelectionScreen';

/** With a venue in the route, it continues to a proposal at that venue. */
export function NewChatScreen(): ReactNode {
  const { t } = useLingui();
  const { venueId, venueName } = useLocalSearchParams<ProposalParams>();
  if (venueId === undefined) return <MemberSelectionScreen title={t`New chat`} submitLabel={t`Start chat`} />;
  return (
    <MemberSelectionScreen
      title={t`Who are you playing with?`}
      submitLabel={t`Choose a time`}
      proposalParams={{ venueId, venueName }}
    />
  );
}
