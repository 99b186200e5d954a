import type { Proposal } from '@table-tennis/contract';
import { useFormat } from '../../common/useFormat';
import { useVenueName } from '../../venues/venueTexts';

type ProposalTexts = {
  /** 'Thursday, 19:00', in the phone's time zone. */
  formatProposalTime: (proposalAt: string) => string;
  getVenueName: (proposal: Pick<Proposal, 'venue'>) => string | null;
};

export function useProposalTexts(): ProposalTexts {
  const getVenueName = useVenueName();
  const { formatDay, formatTime } = useFormat();
  return {
    formatProposalTime: (proposalAt) => `${formatDay(proposalAt)}, ${formatTime(proposalAt)}`,
    getVenueName: ({ venue }) => venue && getVenueName(venue),
  };
}
