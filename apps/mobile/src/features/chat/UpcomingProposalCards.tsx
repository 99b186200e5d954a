import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, ListRow } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { getConversationTitle } from './conversationNames';
import { getConversationHref } from './links';
import { DateTile } from './proposals/DateTile';
import { useProposalTexts } from './proposals/useProposalTexts';

/** Home's list of the matches that the user has agreed on in a chat. */
export function UpcomingProposalCards(): ReactNode {
  const { i18n } = useLingui();
  const { formatProposalTime, getVenueName } = useProposalTexts();
  const { data } = useQuery(useUserRuntime().queries.chat.listUpcomingProposals.queryOptions());
  if (data === undefined || data.proposals.length === 0) return null;
  return (
    <CardList>
      {data.proposals.map(({ messageId, proposal, conversation }) => (
        <ListRow
          key={messageId}
          leading={<DateTile date={proposal.proposalAt} tone="positive" size={44} />}
          title={formatProposalTime(proposal.proposalAt)}
          subtitle={joinDetails([getConversationTitle(i18n, conversation), getVenueName(proposal)])}
          onPress={() => router.push(getConversationHref(conversation.id))}
        />
      ))}
    </CardList>
  );
}
