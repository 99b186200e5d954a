import { useLingui } from '@lingui/react/macro';
import type { ProposalAnswer } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, TONES, useColors } from '../../../ui';
import { useProposalTexts } from './useProposalTexts';

type AnswerNoticeProps = {
  answer: ProposalAnswer;
  proposalAt: string;
  /** Null if the user gave the answer. */
  name: string | null;
};

export function AnswerNotice({ answer, proposalAt, name }: AnswerNoticeProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const time = useProposalTexts().formatProposalTime(proposalAt);
  const { background, foreground } = TONES[answer === 'accepted' ? 'positive' : 'neutral'];
  const texts: Record<ProposalAnswer, string> = {
    accepted: name === null ? t`You accepted: ${time}` : t`${name} accepted: ${time}`,
    declined: name === null ? t`You declined: ${time}` : t`${name} declined: ${time}`,
    cancelled: name === null ? t`You called off: ${time}` : t`${name} called off: ${time}`,
  };
  return (
    <Row gap={8} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon source={answer === 'accepted' ? CalendarCheck : CalendarX} color={foreground} size={16} />
      <Text variant="captionStrong" color={foreground} style={styles.text}>
        {texts[answer]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginVertical: 2,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  text: { flexShrink: 1 },
});
