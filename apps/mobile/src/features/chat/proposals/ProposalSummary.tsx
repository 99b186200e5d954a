import { useLingui } from '@lingui/react/macro';
import type { Proposal } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { Column, Row, Text, type Tone } from '../../../ui';
import { DateTile } from './DateTile';
import { useProposalTexts } from './useProposalTexts';

const TILE_TONES: Record<Proposal['state'], Tone> = {
  open: 'primary',
  accepted: 'positive',
  declined: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
};

type ProposalSummaryProps = { proposal: Omit<Proposal, 'kind' | 'body'>; isVenueLinked?: boolean };

export function ProposalSummary({ proposal, isVenueLinked = false }: ProposalSummaryProps): ReactNode {
  const { t } = useLingui();
  const { formatProposalTime, getVenueName } = useProposalTexts();
  const venueName = getVenueName(proposal);
  const isActive = proposal.state === 'open' || proposal.state === 'accepted';
  const labels: Record<Proposal['state'], string> = {
    open: proposal.isChallenge ? t({ message: 'Challenge', context: 'noun' }) : t`Proposal`,
    accepted: t`Accepted`,
    declined: t`Declined`,
    cancelled: t`Called off`,
    expired: t({ message: 'Expired', context: 'proposal' }),
  };
  return (
    <Row gap={12}>
      <DateTile date={proposal.proposalAt} tone={TILE_TONES[proposal.state]} size={56} />
      <Column flex={1}>
        <Text
          variant="label"
          color={proposal.state === 'accepted' ? 'positive' : 'textMuted'}
          maxFontSizeMultiplier={1.2}
        >
          {labels[proposal.state]}
        </Text>
        <Text variant="heading" color={isActive ? 'text' : 'textMuted'}>
          {formatProposalTime(proposal.proposalAt)}
        </Text>
        {venueName !== null && (
          <Text variant="caption" color={isVenueLinked ? 'primary' : 'textMuted'}>
            {venueName}
          </Text>
        )}
      </Column>
    </Row>
  );
}
