import { useLingui } from '@lingui/react/macro';
import type { ProposalAnswer } from '@table-tennis/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { ConversationNotice } from '../messages/ConversationNotice';
import { useProposalTexts } from './useProposalTexts';

type AnswerNoticeProps = {
  answer: ProposalAnswer;
  proposalAt: string;
  /** Null if the user gave the answer. */
  name: string | null;
};

export function AnswerNotice({ answer, proposalAt, name }: AnswerNoticeProps): ReactNode {
  const { t } = useLingui();
  const time = useProposalTexts().formatProposalTime(proposalAt);
  const texts: Record<ProposalAnswer, string> = {
    accepted: name === null ? t`You accepted: ${time}` : t`${name} accepted: ${time}`,
    declined: name === null ? t`You declined: ${time}` : t`${name} declined: ${time}`,
    cancelled: name === null ? t`You called off: ${time}` : t`${name} called off: ${time}`,
  };
  if (answer === 'accepted') return <ConversationNotice icon={CalendarCheck} tone="positive" text={texts[answer]} />;
  return <ConversationNotice icon={CalendarX} tone="neutral" text={texts[answer]} />;
}
